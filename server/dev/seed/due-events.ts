import type { SeedEvent } from './demo-building.ts';

export function listDueEvents(): SeedEvent[] {
  return [];
}

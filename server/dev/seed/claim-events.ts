import type { SeedEvent } from './demo-building.ts';

export function listClaimEvents(): SeedEvent[] {
  return [];
}

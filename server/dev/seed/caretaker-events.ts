import type { SeedEvent } from './demo-building.ts';

export function listCaretakerEvents(): SeedEvent[] {
  return [];
}

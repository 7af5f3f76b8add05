import type { SeedEvent } from './demo-building.ts';

export function listWaterEvents(): SeedEvent[] {
  return [];
}

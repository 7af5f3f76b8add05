import type { SeedEvent } from './demo-building.ts';

export function listCommunityEvents(): SeedEvent[] {
  return [];
}

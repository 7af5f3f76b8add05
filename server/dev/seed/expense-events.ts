import type { SeedEvent } from './demo-building.ts';

export function listExpenseEvents(): SeedEvent[] {
  return [];
}

import type { FlatCollection } from '../../../shared/infrastructure/api/generated';

export const STATUS_FILTERS = ['all', 'pending', 'partial', 'paid'] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];

export function filterByStatus(flats: FlatCollection[], filter: StatusFilter): FlatCollection[] {
  if (filter === 'all') {
    return flats;
  }
  return flats.filter(flat => flat.status === filter);
}

export function isCollectable(flat: FlatCollection): boolean {
  return flat.remainingAmount > 0;
}

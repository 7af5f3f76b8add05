import type { FlatReading } from '../../../shared/infrastructure/api/generated';

/** Blocked flats, then possible leaks, then the rest. Each group keeps its order. */
export function sortByPriority(flats: FlatReading[]): FlatReading[] {
  return [
    ...flats.filter(flat => flat.blockReason),
    ...flats.filter(flat => flat.isPossibleLeak),
    ...flats.filter(flat => !flat.blockReason && !flat.isPossibleLeak),
  ];
}

/** The first flat after `flatId` that has no reading. */
export function findNextUnreadFlat(flats: FlatReading[], flatId: string): FlatReading | undefined {
  const currentIndex = flats.findIndex(flat => flat.flatId === flatId);
  return flats.slice(currentIndex + 1).find(flat => flat.reading === null);
}

import type { FlatRate, ScheduledRate } from '../../../shared/infrastructure/api/generated';

type RateGroup = ScheduledRate & { flatIds: string[] };

/** Groups the flats' scheduled rates by month and amount, earliest first. */
export function groupScheduledRates(flats: FlatRate[]): RateGroup[] {
  const groups = new Map<string, RateGroup>();
  for (const { flatId, scheduledRates } of flats) {
    for (const rate of scheduledRates) {
      const key = `${rate.effectiveMonth}_${rate.amount}`;
      const group = groups.get(key) ?? { ...rate, flatIds: [] };
      group.flatIds.push(flatId);
      groups.set(key, group);
    }
  }
  return [...groups.values()].sort((first, second) =>
    first.effectiveMonth.localeCompare(second.effectiveMonth),
  );
}

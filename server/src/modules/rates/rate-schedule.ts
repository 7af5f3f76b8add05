import { groupBy } from '../../common/arrays.ts';
import type { Month } from '../../common/calendar.ts';

/** A null `flatId` is the building's rate. A null `amount` returns a flat to the building's rate. */
export interface Rate {
  flatId: string | null;
  effectiveMonth: Month;
  amount: number | null;
}

/** Rates by `flatId`, earliest first. */
export type RateSchedule = Map<string | null, Rate[]>;

/** Of two rates with the same `flatId` and `effectiveMonth`, the one with the higher index applies. */
export function buildRateSchedule(rates: Rate[]): RateSchedule {
  return groupBy(
    rates.toSorted((first, second) => first.effectiveMonth.localeCompare(second.effectiveMonth)),
    rate => rate.flatId,
  );
}

export function findRate(
  schedule: RateSchedule,
  flatId: string | null,
  month: Month,
): Rate | undefined {
  return schedule.get(flatId)?.findLast(rate => rate.effectiveMonth <= month);
}

export function listScheduledRates(
  schedule: RateSchedule,
  flatId: string | null,
  currentMonth: Month,
): Rate[] {
  return schedule.get(flatId)?.filter(rate => rate.effectiveMonth > currentMonth) ?? [];
}

import { sumBy } from '../../common/arrays.ts';
import { addMonths, listMonths, type Month } from '../../common/calendar.ts';
import type { MeterReadingRow } from '../../database/schema/water.ts';

export const BLOCK_REASONS = [
  'reading_missing',
  'previous_reading_missing',
  'reading_decreased',
] as const;

const THOUSANDTHS_PER_UNIT = 1_000;
const LEAK_FACTOR = 2;
/** Four readings give three months of consumption. */
const HISTORY_MONTH_COUNT = 4;

export type MeterValues = Pick<MeterReadingRow, 'reading' | 'oldMeterFinal' | 'newMeterFirst'>;

/** Consecutive months, oldest first. A month without a reading is undefined. */
export type MeterHistory = (MeterValues | undefined)[];

export type ConsumptionResult =
  | { consumption: number; blockReason: null }
  | { consumption: null; blockReason: (typeof BLOCK_REASONS)[number] };

/** Readings have up to three decimals, so arithmetic on thousandths is exact. */
export function convertToThousandths(units: number): number {
  return Math.round(units * THOUSANDTHS_PER_UNIT);
}

export function roundUnits(units: number): number {
  return convertToThousandths(units) / THOUSANDTHS_PER_UNIT;
}

export function sumUnits(values: number[]): number {
  return sumBy(values, convertToThousandths) / THOUSANDTHS_PER_UNIT;
}

/** With a replaced meter, neither the old nor the new meter may have run backwards. */
export function calculateConsumption(
  previous: MeterValues | undefined,
  current: MeterValues | undefined,
): ConsumptionResult {
  if (!current) {
    return { consumption: null, blockReason: 'reading_missing' };
  }
  if (!previous) {
    return { consumption: null, blockReason: 'previous_reading_missing' };
  }

  const { reading, oldMeterFinal, newMeterFirst } = current;
  const differences =
    oldMeterFinal === null || newMeterFirst === null
      ? [reading - previous.reading]
      : [oldMeterFinal - previous.reading, reading - newMeterFirst];
  if (differences.some(difference => difference < 0)) {
    return { consumption: null, blockReason: 'reading_decreased' };
  }
  return { consumption: sumUnits(differences), blockReason: null };
}

/** The months that determine the usual consumption in `month`, followed by `month`. */
export function listHistoryMonths(month: Month): Month[] {
  return listMonths(addMonths(month, -HISTORY_MONTH_COUNT), month);
}

/** The mean. A month without a valid consumption is skipped. */
export function calculateUsualConsumption(history: MeterHistory): number | null {
  const consumptions = history
    .map((current, index) => calculateConsumption(history[index - 1], current).consumption)
    .filter(consumption => consumption !== null);
  return consumptions.length > 0 ? roundUnits(sumUnits(consumptions) / consumptions.length) : null;
}

export function isPossibleLeak(
  consumption: number | null,
  usualConsumption: number | null,
): boolean {
  return (
    consumption !== null &&
    usualConsumption !== null &&
    consumption > LEAK_FACTOR * usualConsumption
  );
}

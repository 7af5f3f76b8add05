import { addMonths, type Month } from '../../common/calendar.ts';
import type { MeterReadingRow } from '../../database/schema/water.ts';
import type { Flat } from '../flats/schemas.ts';
import type { MeterValues } from './consumption.ts';
import { buildReadingKey } from './queries.ts';

export interface ReadingChange {
  flat: Flat;
  before: MeterReadingRow | undefined;
  after: MeterReadingRow;
}

export function hasSameValues(before: MeterValues | undefined, after: MeterValues): boolean {
  return (
    before?.reading === after.reading &&
    before.oldMeterFinal === after.oldMeterFinal &&
    before.newMeterFirst === after.newMeterFirst
  );
}

/**
 * A flat's earliest reading is its baseline, in the month before its start month. A posted bill
 * also freezes its baseline: changing it would bill some units twice or never.
 */
export function findReadingError(
  { flat, before, after }: ReadingChange,
  { currentMonth, billedKeys }: { currentMonth: Month; billedKeys: Set<string> },
): 'reading_month_invalid' | 'reading_frozen' | 'reading_superseded' | null {
  const nextMonth = addMonths(after.month, 1);
  if (after.month > currentMonth || nextMonth < flat.startMonth) {
    return 'reading_month_invalid';
  }
  if (hasSameValues(before, after)) {
    return null;
  }

  const isBilled = billedKeys.has(buildReadingKey(flat.id, after.month));
  const isBilledBaseline = billedKeys.has(buildReadingKey(flat.id, nextMonth));
  if (isBilled || (isBilledBaseline && before?.reading !== after.reading)) {
    return 'reading_frozen';
  }
  return before && before.capturedAt > after.capturedAt ? 'reading_superseded' : null;
}

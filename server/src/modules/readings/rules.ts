import { addMonths, type Month } from '../../common/calendar.ts';
import type { MeterReadingRow } from '../../database/schema/water.ts';
import type { Flat } from '../flats/schemas.ts';
import type { MeterValues } from './consumption.ts';
import type { BilledFlatIds } from './queries.ts';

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

/** Whether a posted bill of any of `months` used the flat's readings. */
export function isBilled(billedFlatIds: BilledFlatIds, flatId: string, months: Month[]): boolean {
  return months.some(month => billedFlatIds.get(month)?.has(flatId));
}

/** A user's own readings arrive in queue order, which holds even if the device clock changed. */
function isSuperseded({ before, after }: ReadingChange): boolean {
  return (
    before !== undefined &&
    before.enteredBy !== after.enteredBy &&
    before.capturedAt > after.capturedAt
  );
}

/**
 * A flat's earliest reading is its baseline, in the month before its start month. A posted bill
 * also freezes its baseline: changing it would bill some units twice or never.
 */
export function findReadingError(
  change: ReadingChange,
  { currentMonth, billedFlatIds }: { currentMonth: Month; billedFlatIds: BilledFlatIds },
): 'reading_month_invalid' | 'reading_frozen' | 'reading_superseded' | null {
  const { flat, before, after } = change;
  const nextMonth = addMonths(after.month, 1);
  if (after.month > currentMonth || nextMonth < flat.startMonth) {
    return 'reading_month_invalid';
  }
  if (hasSameValues(before, after)) {
    return null;
  }

  const freezingMonths =
    before?.reading === after.reading ? [after.month] : [after.month, nextMonth];
  if (isBilled(billedFlatIds, flat.id, freezingMonths)) {
    return 'reading_frozen';
  }
  return isSuperseded(change) ? 'reading_superseded' : null;
}

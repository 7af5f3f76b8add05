import {
  addMonths,
  getMonthOfDate,
  type CalendarDate,
  type Month,
} from '../../../shared/domain/calendar';
import type { CaretakerFlat } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';

export type ReadingWarning = 'belowPrevious' | 'aboveUsual';

interface MeterCalendar {
  today: CalendarDate;
  postedMonths: Month[];
  flats: CaretakerFlat[];
}

export const BACKSPACE_KEY = 'backspace';

const UNUSUAL_CONSUMPTION_FACTOR = 2;
const READING_PATTERN = /^\d+(\.\d{0,3})?$/;

export function listMeteredFlats(flats: CaretakerFlat[], month: Month): CaretakerFlat[] {
  return flats.filter(flat => flat.startMonth <= month);
}

/** The current month, preceded by the previous one while that can still be billed. */
export function listReadingMonths({ today, postedMonths, flats }: MeterCalendar): Month[] {
  const currentMonth = getMonthOfDate(today);
  const previousMonth = addMonths(currentMonth, -1);
  const isPreviousOpen =
    postedMonths.every(month => month < previousMonth) &&
    listMeteredFlats(flats, previousMonth).length > 0;
  return isPreviousOpen ? [previousMonth, currentMonth] : [currentMonth];
}

export function getDefaultReadingMonth(calendar: MeterCalendar): Month {
  const currentMonth = getMonthOfDate(calendar.today);
  const [earliestMonth = currentMonth] = listReadingMonths(calendar);
  const dayOfMonth = Number(calendar.today.slice(-2));
  return dayOfMonth <= LIMITS.maxDayForPreviousReading ? earliestMonth : currentMonth;
}

export function hasReading(flat: CaretakerFlat, month: Month): boolean {
  return flat.readings[month] !== undefined;
}

export function getPreviousReading(flat: CaretakerFlat, month: Month): number | undefined {
  return flat.readings[addMonths(month, -1)];
}

/** `39 / 40`. */
export function formatMeterProgress(flats: CaretakerFlat[], month: Month): string {
  const meteredFlats = listMeteredFlats(flats, month);
  return `${meteredFlats.filter(flat => hasReading(flat, month)).length} / ${meteredFlats.length}`;
}

/** The first unread flat after `flatId`, wrapping around to those that were skipped. */
export function findNextUnreadFlat(
  flats: CaretakerFlat[],
  month: Month,
  flatId?: string,
): CaretakerFlat | undefined {
  const nextIndex = flats.findIndex(flat => flat.id === flatId) + 1;
  const candidates = listMeteredFlats(
    [...flats.slice(nextIndex), ...flats.slice(0, nextIndex)],
    month,
  );
  return candidates.find(flat => flat.id !== flatId && !hasReading(flat, month));
}

export function findReadingWarning(
  flat: CaretakerFlat,
  month: Month,
  reading: number,
): ReadingWarning | null {
  const previousReading = getPreviousReading(flat, month);
  if (previousReading === undefined) {
    return null;
  }
  if (reading < previousReading) {
    return 'belowPrevious';
  }
  const maxConsumption = (flat.usualConsumption ?? Infinity) * UNUSUAL_CONSUMPTION_FACTOR;
  return reading - previousReading > maxConsumption ? 'aboveUsual' : null;
}

/** Ignores a key that would make `text` an invalid reading. */
export function applyKey(text: string, key: string): string {
  if (key === BACKSPACE_KEY) {
    return text.slice(0, -1);
  }
  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  return READING_PATTERN.test(nextText) && Number(nextText) <= LIMITS.maxMeterReading
    ? nextText
    : text;
}

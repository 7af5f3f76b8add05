import {
  addDays,
  addMonths,
  getDateInMonth,
  getMonthOfDate,
  type CalendarDate,
  type Month,
} from '../../common/calendar.ts';
import type { BuildingRow } from '../../database/schema/buildings.ts';

export function getLateFeeDate(month: Month, dueDay: number): CalendarDate {
  return addDays(getDateInMonth(month, dueDay), 1);
}

/** The inverse of `getLateFeeDate`. With `dueDay` 28, February can be assessed on 1 March. */
export function getAssessedMonth(lateFeeDate: CalendarDate): Month {
  return getMonthOfDate(addDays(lateFeeDate, -1));
}

/**
 * The first assessment from `today` on of a month that has not been assessed. `issuedDueDate` is the
 * due date of the month `getAssessedMonth(today)`.
 */
export function getNextLateFeeDate(
  building: Pick<BuildingRow, 'lateFeeEnabled' | 'dueDay' | 'lastAssessedMonth'>,
  { today, issuedDueDate }: { today: CalendarDate; issuedDueDate: CalendarDate },
): CalendarDate | null {
  if (!building.lateFeeEnabled) {
    return null;
  }

  const month = getMonthOfDate(issuedDueDate);
  const date = addDays(issuedDueDate, 1);
  const isAssessable = date >= today && month !== building.lastAssessedMonth;
  return isAssessable ? date : getLateFeeDate(addMonths(month, 1), building.dueDay);
}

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

/** The first assessment from `earliestDate` on of a month that has not been assessed. */
export function getNextLateFeeDate(
  building: Pick<BuildingRow, 'lateFeeEnabled' | 'dueDay' | 'lastAssessedMonth'>,
  earliestDate: CalendarDate,
): CalendarDate | null {
  if (!building.lateFeeEnabled) {
    return null;
  }

  const month = getAssessedMonth(earliestDate);
  const date = getLateFeeDate(month, building.dueDay);
  const isAssessable = date >= earliestDate && month !== building.lastAssessedMonth;
  return isAssessable ? date : getLateFeeDate(addMonths(month, 1), building.dueDay);
}

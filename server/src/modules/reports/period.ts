import {
  getDateInMonth,
  getLastDateOfMonth,
  getMonthOfDate,
  type CalendarDate,
  type Month,
} from '../../common/calendar.ts';
import { BadRequestError } from '../../common/errors.ts';
import { formatDate } from '../../common/formatting.ts';

export interface MonthRange {
  firstMonth: Month;
  lastMonth: Month;
}

/** Includes both bounds. Figures are as of `lastDate`. */
export interface Period extends MonthRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface ReportScope extends Period {
  buildingId: string;
  blockId?: string;
}

export function getYearRange(year: number): MonthRange {
  return { firstMonth: `${year}-04`, lastMonth: `${year + 1}-03` };
}

/** The part of `range` from `startMonth` through `today`, or null if there is none. */
export function findPeriod(
  range: MonthRange,
  startMonth: Month,
  today: CalendarDate,
): Period | null {
  const firstMonth = range.firstMonth > startMonth ? range.firstMonth : startMonth;
  const lastDate =
    range.lastMonth < getMonthOfDate(today) ? getLastDateOfMonth(range.lastMonth) : today;
  const lastMonth = getMonthOfDate(lastDate);

  if (firstMonth > lastMonth) {
    return null;
  }
  return { firstMonth, lastMonth, firstDate: getDateInMonth(firstMonth, 1), lastDate };
}

export function getPeriod(range: MonthRange, startMonth: Month, today: CalendarDate): Period {
  const period = findPeriod(range, startMonth, today);
  if (!period) {
    throw new BadRequestError(
      'report_period_out_of_range',
      `Period ${range.firstMonth} to ${range.lastMonth} is outside the range ${startMonth} to ${getMonthOfDate(today)}`,
    );
  }
  return period;
}

export function formatPeriod({
  firstDate,
  lastDate,
}: Pick<Period, 'firstDate' | 'lastDate'>): string {
  return `${formatDate(firstDate, 'en')} to ${formatDate(lastDate, 'en')}`;
}

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** ISO 8601 in UTC with milliseconds. Like dates and months, instants compare as strings. */
export type Instant = string;
/** `YYYY-MM-DD` in Asia/Kolkata. */
export type CalendarDate = string;
/** `YYYY-MM` in Asia/Kolkata. */
export type Month = string;

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3_600;
export const SECONDS_PER_DAY = 86_400;

const INDIA_UTC_OFFSET_MINUTES = 330;

export function getCalendarDate(instant: Instant): CalendarDate {
  return dayjs.utc(instant).add(INDIA_UTC_OFFSET_MINUTES, 'minute').format('YYYY-MM-DD');
}

export function getMonthOfDate(date: CalendarDate): Month {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getCalendarMonth(instant: Instant): Month {
  return getMonthOfDate(getCalendarDate(instant));
}

export function getDateInMonth(month: Month, dayOfMonth: number): CalendarDate {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

export function addMonths(month: Month, monthCount: number): Month {
  return dayjs.utc(getDateInMonth(month, 1)).add(monthCount, 'month').format('YYYY-MM');
}

/** Includes both bounds. Returns no months when `firstMonth` is after `lastMonth`. */
export function listMonths(firstMonth: Month, lastMonth: Month): Month[] {
  const months: Month[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function addSeconds(instant: Instant, seconds: number): Instant {
  return dayjs.utc(instant).add(seconds, 'second').toISOString();
}

export function countSecondsBetween(start: Instant, end: Instant): number {
  return Math.ceil(dayjs.utc(end).diff(start, 'second', true));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return dayjs.utc(end).diff(dayjs.utc(start), 'day');
}

export function getLastDateOfMonth(month: Month): CalendarDate {
  return addDays(getDateInMonth(addMonths(month, 1), 1), -1);
}

/** The instant at which `hour` starts on `date` in Asia/Kolkata. */
export function getInstantOnDate(date: CalendarDate, hour = 0): Instant {
  return dayjs.utc(date).hour(hour).subtract(INDIA_UTC_OFFSET_MINUTES, 'minute').toISOString();
}

/** `12 Jan 2027, 10:05 am` in Asia/Kolkata. */
export function formatInstant(instant: Instant): string {
  return dayjs.utc(instant).add(INDIA_UTC_OFFSET_MINUTES, 'minute').format('D MMM YYYY, h:mm a');
}

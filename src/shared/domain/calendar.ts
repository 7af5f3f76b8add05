import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/hi';
import 'dayjs/locale/te';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** ISO 8601 text, or milliseconds since the Unix epoch. */
export type Instant = string | number;
/** `YYYY-MM-DD` in Asia/Kolkata. */
export type CalendarDate = string;
/** `YYYY-MM` in Asia/Kolkata. */
export type Month = string;

const INDIA_UTC_OFFSET_MINUTES = 330;

const DATE_FORMATS = {
  day: 'D',
  dayMonth: 'D MMM',
  dayMonthYear: 'D MMM YYYY',
  month: 'MMMM',
  monthYear: 'MMMM YYYY',
  shortMonth: 'MMM',
  shortMonthYear: 'MMM YYYY',
};

const NIGHT_NAMES = { hi: 'रात', te: 'రాత్రి' };

const DAY_PERIODS = [
  { endHour: 4, names: NIGHT_NAMES },
  { endHour: 12, names: { hi: 'सुबह', te: 'ఉదయం' } },
  { endHour: 16, names: { hi: 'दोपहर', te: 'మధ్యాహ్నం' } },
  { endHour: 20, names: { hi: 'शाम', te: 'సాయంత్రం' } },
];

export type DateFormat = keyof typeof DATE_FORMATS;

function convertToIndiaTime(instant: Instant): Dayjs {
  return dayjs.utc(instant).add(INDIA_UTC_OFFSET_MINUTES, 'minute');
}

export function getCalendarDate(instant: Instant): CalendarDate {
  return convertToIndiaTime(instant).format('YYYY-MM-DD');
}

export function getMonthOfDate(date: CalendarDate): Month {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getYear(value: CalendarDate | Month): number {
  return dayjs.utc(value).year();
}

export function getFirstDate(month: Month): CalendarDate {
  return `${month}-01`;
}

export function addMonths(month: Month, monthCount: number): Month {
  return dayjs.utc(month).add(monthCount, 'month').format('YYYY-MM');
}

/** A financial year runs from April to March and is identified by the year of its April. */
export function getFinancialYear(month: Month): number {
  return getYear(addMonths(month, -3));
}

export function listFinancialYearMonths(financialYear: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${financialYear}-04`, index));
}

export function formatFinancialYear(financialYear: number): string {
  return `${financialYear}-${String(financialYear + 1).slice(-2)}`;
}

export function formatCalendarValue(
  value: CalendarDate | Month,
  format: DateFormat,
  language: string,
): string {
  return dayjs.utc(value).locale(language).format(DATE_FORMATS[format]);
}

/** `9:41 am`. Hindi and Telugu put the day period first, and their dayjs locales have none. */
export function formatTimeOfDay(instant: Instant, language: string): string {
  const time = convertToIndiaTime(instant);
  if (language !== 'hi' && language !== 'te') {
    return time.format('h:mm a');
  }
  const names = DAY_PERIODS.find(({ endHour }) => time.hour() < endHour)?.names ?? NIGHT_NAMES;
  return `${names[language]} ${time.format('h:mm')}`;
}

/** Midnight of `date` in the device's time zone, which native date pickers work in. */
export function convertToDeviceDate(date: CalendarDate): Date {
  return dayjs(date).toDate();
}

export function convertFromDeviceDate(deviceDate: Date): CalendarDate {
  return dayjs(deviceDate).format('YYYY-MM-DD');
}

import { addDays, type CalendarDate } from '../../../common/calendar.ts';
import { normalizeDigits } from './normalize-digits.ts';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_PATTERN = /(,? |t)\d{1,2}:\d\d.*$/;
const VALUE_DATE_PATTERN = / ?\(.*\)$/;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b/;

/** Excel's day numbers for 2009 to 2064, which a date cell shows after losing its format. */
const EXCEL_SERIAL_PATTERN = /^[45]\d{4}(\.\d+)?$/;
const EXCEL_EPOCH = '1899-12-30';

const DATE_PATTERNS = [
  /^(?<day>\d{1,2}) (?<month>\d{1,2}) (?<year>\d\d|\d{4})$/,
  /^(?<day>\d{1,2}) ?(?<month>[a-z]{3,}) ?(?<year>\d\d|\d{4})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d\d|\d{4})$/,
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
  /^(?<year>20\d\d)(?<month>0\d|1[0-2])(?<day>\d\d)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>20\d\d)$/,
];

function buildDate({
  day = '',
  month = '',
  year = '',
}: Record<string, string>): CalendarDate | null {
  const monthNumber = Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1;
  const date = [
    year.padStart(4, '20'),
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');

  // An impossible date, such as 31 February, overflows into another one.
  return /^(19|20)/.test(date) && addDays(date, 0) === date ? date : null;
}

/** A numeric date is day-first unless it starts with a four-digit year. A time is ignored. */
export function parseDate(text: string): CalendarDate | null {
  if (EXCEL_SERIAL_PATTERN.test(text)) {
    return addDays(EXCEL_EPOCH, Math.floor(Number(text)));
  }

  const dateText = normalizeDigits(text)
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(VALUE_DATE_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(/[\s/.,'-]+/g, ' ')
    .trim();
  const parts = DATE_PATTERNS.map(pattern => pattern.exec(dateText)?.groups).find(Boolean);
  return parts ? buildDate(parts) : null;
}

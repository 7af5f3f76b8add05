import dayjs from 'dayjs';
import 'dayjs/locale/hi.js';
import 'dayjs/locale/te.js';
import type { CalendarDate, Month } from './calendar.ts';

export const LANGUAGES = ['te', 'hi', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

const RUPEE_FORMAT = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });

/** `₹1,23,456.00`. The division is exact to two decimals for any total below 10^15 paise. */
export function formatAmount(paise: number): string {
  return RUPEE_FORMAT.format(paise / 100 || 0);
}

export function formatDate(date: CalendarDate, language: Language): string {
  return dayjs(date).locale(language).format('D MMM YYYY');
}

export function formatMonth(month: Month, language: Language): string {
  return dayjs(month).locale(language).format('MMMM YYYY');
}

export function formatShortMonth(month: Month, language: Language): string {
  return dayjs(month).locale(language).format('MMM YYYY');
}

/** `2026-27` for the year from April 2026 to March 2027. */
export function formatFinancialYear(year: number): string {
  return `${year}-${String(year + 1).slice(-2)}`;
}

import dayjs from 'dayjs';
import { getFirstDate, type CalendarDate, type Month } from '../../../shared/domain/calendar';

const DAYS_PER_WEEK = 7;

/** Whole weeks from Sunday, so the first and last can include dates of the adjacent months. */
export function listWeeks(month: Month): CalendarDate[][] {
  const firstDay = dayjs(getFirstDate(month));
  const firstSunday = firstDay.day(0);
  const weekCount = Math.ceil((firstDay.day() + firstDay.daysInMonth()) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      firstSunday.add(weekIndex * DAYS_PER_WEEK + dayIndex, 'day').format('YYYY-MM-DD'),
    ),
  );
}

export function formatWeekday(date: CalendarDate, language: string): string {
  return dayjs(date).locale(language).format('dd');
}

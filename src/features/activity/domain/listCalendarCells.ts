import dayjs from 'dayjs';
import { getFirstDate, type CalendarDate, type Month } from '../../../shared/domain/calendar';

/** The dates of `month`, after one null for each weekday from Sunday to its first date. */
export function listCalendarCells(month: Month): (CalendarDate | null)[] {
  const firstDay = dayjs(getFirstDate(month));
  const dates = Array.from({ length: firstDay.daysInMonth() }, (_, index) =>
    firstDay.add(index, 'day').format('YYYY-MM-DD'),
  );
  return [...Array<null>(firstDay.day()).fill(null), ...dates];
}

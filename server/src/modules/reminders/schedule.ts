import {
  addDays,
  getDateInMonth,
  getMonthOfDate,
  type CalendarDate,
  type Month,
} from '../../common/calendar.ts';

export function listReminderDates(
  month: Month,
  { reminderStartDay, reminderEveryDays }: { reminderStartDay: number; reminderEveryDays: number },
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  let date = getDateInMonth(month, reminderStartDay);
  while (getMonthOfDate(date) === month) {
    dates.push(date);
    date = addDays(date, reminderEveryDays);
  }
  return dates;
}

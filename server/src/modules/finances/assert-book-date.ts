import { getCalendarDate, getMonthOfDate, type CalendarDate } from '../../common/calendar.ts';
import { BadRequestError } from '../../common/errors.ts';
import type { WriteContext } from '../../database/building-transaction.ts';

/** Money dated before the start month is rejected because `corpusOpening` already includes it. */
export function assertBookDate(
  { building, now }: WriteContext,
  fieldName: string,
  date: CalendarDate,
): void {
  const today = getCalendarDate(now);
  if (date > today) {
    throw new BadRequestError('date_in_future', `${fieldName} ${date} is after today, ${today}`);
  }
  if (getMonthOfDate(date) < building.startMonth) {
    throw new BadRequestError(
      'date_before_start_month',
      `${fieldName} ${date} is before the building's startMonth ${building.startMonth}`,
    );
  }
}

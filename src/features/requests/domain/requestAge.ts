import { getCalendarDate, type CalendarDate, type Instant } from '../../../shared/domain/calendar';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Counts calendar days in Asia/Kolkata. A device clock that is behind the server's gives 0. */
export function calculateAgeInDays(createdAt: Instant, today: CalendarDate): number {
  const elapsedMs = Date.parse(today) - Date.parse(getCalendarDate(createdAt));
  return Math.max(0, elapsedMs / MILLISECONDS_PER_DAY);
}

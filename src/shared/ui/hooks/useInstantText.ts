import { getCalendarDate, getYear, type Instant } from '../../domain/calendar';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from './useToday';

/** `9:41 am` today, `3 Jan, 9:41 am` this year, and `3 Dec 2026` before that. */
export function useInstantText(): (instant: Instant) => string {
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();

  return instant => {
    const date = getCalendarDate(instant);
    if (date === today) {
      return formatTime(instant);
    }
    return getYear(date) === getYear(today)
      ? `${formatDate(date, 'dayMonth')}, ${formatTime(instant)}`
      : formatDate(date);
  };
}

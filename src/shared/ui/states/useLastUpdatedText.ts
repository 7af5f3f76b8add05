import { useTranslation } from 'react-i18next';
import { formatTime, getCalendarDate } from '../../domain/calendar';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../hooks/useToday';

/** Returns an empty string until the query has data. */
export function useLastUpdatedText({ dataUpdatedAt }: { dataUpdatedAt: number }): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (dataUpdatedAt === 0) {
    return '';
  }

  const date = getCalendarDate(dataUpdatedAt);
  const time = formatTime(dataUpdatedAt);
  return t('lastUpdated', {
    time: date === today ? time : `${formatDate(date, 'dayMonth')}, ${time}`,
  });
}

import { useTranslation } from 'react-i18next';
import { useInstantText } from '../hooks/useInstantText';

/** Returns an empty string until the query has data. */
export function useLastUpdatedText({ dataUpdatedAt }: { dataUpdatedAt: number }): string {
  const { t } = useTranslation();
  const getInstantText = useInstantText();
  return dataUpdatedAt === 0 ? '' : t('lastUpdated', { time: getInstantText(dataUpdatedAt) });
}

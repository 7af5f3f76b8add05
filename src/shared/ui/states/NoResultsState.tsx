import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoResultsState({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('noResults.title')}
      message={t('noResults.message')}
      action={{ label: t('noResults.action'), variant: 'secondary', onPress: onClearFilters }}
    />
  );
}

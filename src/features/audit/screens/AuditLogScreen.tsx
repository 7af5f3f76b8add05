import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { usePullToRefresh } from '../../../shared/ui/hooks/usePullToRefresh';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { LoadMoreButton } from '../../../shared/ui/states/LoadMoreButton';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { AuditFilters } from '../components/AuditFilters';
import { AuditTimelineItem } from '../components/AuditTimelineItem';
import { useAuditEntriesQuery, type AuditFilter } from '../hooks/queries';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('audit');
  const [filter, setFilter] = useState<AuditFilter>({});
  const query = useAuditEntriesQuery(filter);
  const refreshControl = usePullToRefresh();

  return (
    <Screen header={<ScreenHeader title={t('log.title')} subtitle={t('log.subtitle')} />}>
      <AuditFilters filter={filter} onChange={setFilter} />
      <QueryBoundary query={query}>
        {entries => (
          <FlatList
            data={entries}
            keyExtractor={entry => String(entry.id)}
            renderItem={({ item, index }) => (
              <AuditTimelineItem
                shouldNameRecord
                entry={item}
                isLast={index === entries.length - 1}
              />
            )}
            ListEmptyComponent={<NoResultsState onClearFilters={() => setFilter({})} />}
            ListFooterComponent={<LoadMoreButton query={query} />}
            refreshControl={refreshControl}
            contentContainerClassName="grow gap-3 px-5 pb-5"
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

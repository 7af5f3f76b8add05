import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { PagedApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { usePullToRefresh } from '../../../shared/ui/hooks/usePullToRefresh';
import { LoadMoreButton } from '../../../shared/ui/states/LoadMoreButton';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';

interface AuditTimelineProps<Item> {
  query: PagedApiQuery<Item>;
  getId: (item: Item) => number;
  renderItem: (item: Item, isLast: boolean) => ReactElement;
  emptyState?: ReactElement;
}

export function AuditTimeline<Item>({
  query,
  getId,
  renderItem,
  emptyState,
}: AuditTimelineProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh();

  return (
    <QueryBoundary query={query}>
      {items => (
        <FlatList
          data={items}
          keyExtractor={item => String(getId(item))}
          renderItem={({ item, index }) => renderItem(item, index === items.length - 1)}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<LoadMoreButton query={query} />}
          refreshControl={refreshControl}
          contentContainerClassName="grow gap-3 px-5 pb-5"
        />
      )}
    </QueryBoundary>
  );
}

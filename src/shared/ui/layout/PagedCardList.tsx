import type { ReactElement } from 'react';
import type { PagedApiQuery } from '../../infrastructure/query/useApiQuery';
import { LoadMoreButton } from '../states/LoadMoreButton';
import { QueryBoundary } from '../states/QueryBoundary';
import { CardList, type CardListProps } from './CardList';

type PagedCardListProps<Item> = { query: PagedApiQuery<Item> } & Pick<
  CardListProps<Item>,
  'getKey' | 'renderRow' | 'emptyState' | 'header'
>;

export function PagedCardList<Item>({
  query,
  ...listProps
}: PagedCardListProps<Item>): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <QueryBoundary query={query}>
      {items => (
        <CardList
          {...listProps}
          items={items}
          footer={<LoadMoreButton query={query} />}
          canRefresh
          onEndReached={loadNextPage}
        />
      )}
    </QueryBoundary>
  );
}

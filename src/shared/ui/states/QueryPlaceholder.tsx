import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import type { QueryState } from './QueryState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface QueryPlaceholderProps {
  query: Pick<QueryState<unknown>, 'error' | 'refetch'>;
  skeleton?: SkeletonShape;
  offlineMessage?: string;
}

/** The loading or error state of a query that has no data. */
export function QueryPlaceholder({
  query,
  skeleton,
  offlineMessage,
}: QueryPlaceholderProps): ReactElement {
  return query.error ? (
    <ErrorState error={query.error} offlineMessage={offlineMessage} onRetry={query.refetch} />
  ) : (
    <Skeleton {...skeleton} />
  );
}

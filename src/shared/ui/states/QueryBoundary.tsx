import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { ScrollContent } from '../layout/ScrollContent';
import { QueryPlaceholder } from './QueryPlaceholder';
import type { QueryState } from './QueryState';
import type { SkeletonShape } from './Skeleton';
import { StaleDataNotice } from './StaleDataNotice';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonShape;
  /** Replaces the default offline text, to say which action needs a connection. */
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/**
 * The body of a screen: a skeleton, an error, or the data with a notice when it may be outdated.
 * Refetches stale data when the screen regains focus.
 */
export function QueryBoundary<Data>({
  query,
  skeleton,
  offlineMessage,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const isFocused = useIsFocused();
  const refetchIfStale = useEffectEvent(
    () => query.isStale && !query.isFetching && query.refetch(),
  );

  useEffect(() => {
    if (isFocused) {
      refetchIfStale();
    }
  }, [isFocused]);

  const isAccessLost = query.error?.code === 'not_found' || query.error?.code === 'forbidden';
  if (query.data === undefined || isAccessLost) {
    return (
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </ScrollContent>
    );
  }

  return (
    <>
      <StaleDataNotice query={query} offlineMessage={offlineMessage} />
      {children(query.data)}
    </>
  );
}

import type { QueryClient } from '@tanstack/react-query';
import { STALE_RESOURCES_BY_EVENT, type BusinessEvent, type CachedResource } from './cacheKeys';

export async function invalidateForEvent(
  queryClient: QueryClient,
  event: BusinessEvent,
): Promise<void> {
  const staleResources: CachedResource[] = STALE_RESOURCES_BY_EVENT[event];
  await queryClient.invalidateQueries({
    predicate: query => staleResources.includes(query.queryKey[0]),
  });
}

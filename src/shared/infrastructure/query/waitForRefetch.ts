import type { QueryClient } from '@tanstack/react-query';
import type { CachedResource } from './cacheKeys';

const REFETCH_TIMEOUT_MS = 2_000;

/** Resolves once the mounted queries of `resource` have settled, or after `REFETCH_TIMEOUT_MS`. */
export function waitForRefetch(queryClient: QueryClient, resource: CachedResource): Promise<void> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(resolve, REFETCH_TIMEOUT_MS);
    // `cancelRefetch: false` joins a request that is already in flight.
    queryClient
      .refetchQueries({ queryKey: [resource], type: 'active' }, { cancelRefetch: false })
      .then(() => {
        clearTimeout(timeoutId);
        resolve();
      });
  });
}

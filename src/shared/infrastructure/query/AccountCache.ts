import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '../../application/ports/KeyValueStorage';
import type { ApiError } from '../api/ApiError';
import { API_SCHEMA_HASH } from '../api/generated/constants.gen';
import { UNPERSISTED_RESOURCES, type CachedResource, type CacheKey } from './cacheKeys';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryKey: CacheKey;
  }
}

const STALE_TIME_MS = 15_000;
const MAX_PERSISTED_AGE_MS = 90 * 24 * 60 * 60 * 1000;
const BUILDING_ID_PATTERN = /"buildingId":"([^"]+)"/;

/** One user's query cache, persisted as one storage key per query. */
export class AccountCache {
  readonly queryClient: QueryClient;
  private isErased = false;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly userId: string,
  ) {
    const persister = experimental_createQueryPersister({
      storage: {
        getItem: key => storage.getItem(key),
        removeItem: key => storage.removeItem(key),
        // A request that was in flight at sign-out must not write its response afterwards.
        setItem: (key, value) => (this.isErased ? undefined : storage.setItem(key, value)),
      },
      prefix: userId,
      buster: API_SCHEMA_HASH,
      maxAge: MAX_PERSISTED_AGE_MS,
      refetchOnRestore: 'always',
      filters: { predicate: query => !UNPERSISTED_RESOURCES.includes(query.queryKey[0]) },
    });

    const queryCache = new QueryCache({
      // Either code can mean that the user's membership or role has ended.
      onError: ({ code }, query) => {
        if ((code === 'not_found' || code === 'forbidden') && query.queryKey[0] !== 'buildings') {
          this.queryClient.invalidateQueries({ queryKey: ['buildings'] });
        }
      },
    });

    this.queryClient = new QueryClient({
      queryCache,
      defaultOptions: {
        // `always`: the API client fails at once when offline, instead of pausing the request.
        mutations: { networkMode: 'always', gcTime: 0 },
        queries: {
          networkMode: 'always',
          refetchOnReconnect: 'always',
          persister: persister.persisterFn,
          staleTime: STALE_TIME_MS,
          retry: (failureCount, error) => failureCount === 0 && error.code === 'server_unreachable',
        },
      },
    });
  }

  async eraseAll(): Promise<void> {
    this.isErased = true;
    await this.eraseMatching(() => true);
  }

  async eraseOtherBuildings(retainedBuildingIds: string[]): Promise<void> {
    await this.eraseMatching(serializedKey => {
      const buildingId = BUILDING_ID_PATTERN.exec(serializedKey)?.[1];
      return buildingId !== undefined && !retainedBuildingIds.includes(buildingId);
    });
  }

  /** Erases the resources' data, and refetches the queries that a mounted screen uses. */
  async resetResources(resources: CachedResource[]): Promise<void> {
    // Storage comes first, because a reset query restores its persisted data.
    await this.eraseStoredKeys(key => resources.some(resource => key.includes(`["${resource}"`)));
    await this.queryClient.resetQueries({
      predicate: query => resources.includes(query.queryKey[0]),
    });
  }

  private async eraseMatching(shouldErase: (serializedKey: string) => boolean): Promise<void> {
    this.queryClient.removeQueries({ predicate: query => shouldErase(query.queryHash) });
    await this.eraseStoredKeys(shouldErase);
  }

  private async eraseStoredKeys(shouldErase: (storageKey: string) => boolean): Promise<void> {
    const storageKeys = await this.storage.getAllKeys();
    await Promise.all(storageKeys.filter(shouldErase).map(key => this.storage.removeItem(key)));
  }
}

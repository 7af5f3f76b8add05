import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CacheKey } from './cacheKeys';

export type ApiQuery<Data> = UseQueryResult<Data>;
export type PagedApiQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function useApiQuery<Data>(
  cacheKey: CacheKey,
  sendRequest: () => Promise<{ data: Data }>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'staleTime'>,
): ApiQuery<Data> {
  return useQuery({
    queryKey: cacheKey,
    queryFn: async () => (await sendRequest()).data,
    ...options,
  });
}

/** For a route that returns `{ items }` without pagination. `data` holds the items. */
export function useListApiQuery<Item>(
  cacheKey: CacheKey,
  sendRequest: () => Promise<{ data: { items: Item[] } }>,
): ApiQuery<Item[]> {
  return useQuery({ queryKey: cacheKey, queryFn: async () => (await sendRequest()).data.items });
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(page => page.items);
}

/** `data` holds the items of all pages that have been loaded. */
export function usePagedApiQuery<Item>(
  cacheKey: CacheKey,
  sendRequest: (cursor: string | undefined) => Promise<{ data: Page<Item> }>,
): PagedApiQuery<Item> {
  return useInfiniteQuery({
    queryKey: cacheKey,
    queryFn: async ({ pageParam }) => (await sendRequest(pageParam)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
  });
}

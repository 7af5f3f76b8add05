import type { ApiError } from '../../infrastructure/api/ApiError';

/** The fields that plain and paged queries have in common. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: ApiError | null;
  dataUpdatedAt: number;
  isStale: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

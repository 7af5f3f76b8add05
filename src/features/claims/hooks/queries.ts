import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Claim, PendingClaim } from '../../../shared/infrastructure/api/generated';
import {
  useListApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function usePendingClaimsQuery(): ApiQuery<PendingClaim[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['claims', { ...query, view: 'pending' }], () =>
    api.listPendingClaims({ query }),
  );
}

export function useResolvedClaimsQuery(): PagedApiQuery<Claim> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, state: 'resolved' } as const;
  return usePagedApiQuery(['claims', query], cursor =>
    api.listClaims({ query: { ...query, cursor } }),
  );
}

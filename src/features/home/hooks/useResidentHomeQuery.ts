import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { ResidentHome } from '../../../shared/infrastructure/api/generated';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';

/** Always stale, so that opening Pay refetches the UPI ID. */
export function useResidentHomeQuery(): ApiQuery<ResidentHome> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['residentHome', query], () => api.getResidentHome({ query }), {
    staleTime: 0,
  });
}

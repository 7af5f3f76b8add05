import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { AdminHome } from '../../../shared/infrastructure/api/generated';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';

export function useAdminHomeQuery(): ApiQuery<AdminHome> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['adminHome', query], () => api.getAdminHome({ query }));
}

import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Building } from '../../../shared/infrastructure/api/generated';
import { useListApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';

export function useBuildingsQuery(): ApiQuery<Building[]> {
  const api = useApi();
  return useListApiQuery(['buildings'], () => api.listBuildings());
}

import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Finances } from '../../../shared/infrastructure/api/generated';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';

export function useFinancesQuery(): ApiQuery<Finances> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['finances', query], () => api.getFinances({ query }));
}

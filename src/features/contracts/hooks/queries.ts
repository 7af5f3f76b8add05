import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Contract } from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  useListApiQuery,
  type ApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useContractsQuery(): ApiQuery<Contract[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['contracts', query], () => api.listContracts({ query }));
}

export function useContractQuery(id: string): ApiQuery<Contract> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['contracts', { ...query, id }], () =>
    api.getContract({ query, path: { id } }),
  );
}

import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  Household,
  MemberList,
  TenantList,
} from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  useListApiQuery,
  type ApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useMembersQuery(): ApiQuery<MemberList> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['members', query], () => api.listMembers({ query }));
}

export function useHouseholdsQuery(): ApiQuery<Household[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['members', { ...query, view: 'households' }], () =>
    api.listHouseholds({ query }),
  );
}

export function useHouseholdQuery(flatId: string): ApiQuery<Household> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['members', { ...query, flatId }], () =>
    api.getHousehold({ query, path: { id: flatId } }),
  );
}

export function useTenantsQuery(): ApiQuery<TenantList> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['members', { ...query, view: 'tenants' }], () =>
    api.listOwnTenants({ query }),
  );
}

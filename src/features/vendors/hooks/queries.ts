import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Expense, Vendor } from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  useListApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useVendorsQuery(): ApiQuery<Vendor[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['vendors', query], () => api.listVendors({ query }));
}

/** Also finds an archived vendor. Disabled while `id` is empty. */
export function useVendorQuery(id: string): ApiQuery<Vendor> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['vendors', { ...query, id }], () => api.getVendor({ query, path: { id } }), {
    enabled: id !== '',
  });
}

export function useVendorExpensesQuery(vendorId: string): PagedApiQuery<Expense> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, vendorId };
  return usePagedApiQuery(['expenses', query], cursor =>
    api.listExpenses({ query: { ...query, cursor } }),
  );
}

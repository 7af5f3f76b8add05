import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { IncomeEntry } from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useIncomeEntriesQuery(): PagedApiQuery<IncomeEntry> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return usePagedApiQuery(['income', query], cursor =>
    api.listIncomeEntries({ query: { ...query, cursor } }),
  );
}

export function useIncomeEntryQuery(id: string): ApiQuery<IncomeEntry> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['income', { ...query, id }], () =>
    api.getIncomeEntry({ query, path: { id } }),
  );
}

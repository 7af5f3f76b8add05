import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  FlatOpeningBalance,
  FlatRate,
  Levy,
  LevyDetail,
  StatementEntry,
  UnpaidFlat,
} from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  useListApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useStatementQuery(id: string): PagedApiQuery<StatementEntry> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return usePagedApiQuery(['statement', { ...query, id }], cursor =>
    api.listStatementEntries({ query: { ...query, cursor }, path: { id } }),
  );
}

export function useOverdueFlatsQuery(): ApiQuery<UnpaidFlat[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['overdue', query], () => api.listOverdueFlats({ query }));
}

export function useLeviesQuery(): PagedApiQuery<Levy> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return usePagedApiQuery(['levies', query], cursor =>
    api.listLevies({ query: { ...query, cursor } }),
  );
}

export function useLevyQuery(id: string): ApiQuery<LevyDetail> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['levies', { ...query, id }], () => api.getLevy({ query, path: { id } }));
}

/** Every flat that is billed, with its rate. */
export function useFlatRatesQuery(): ApiQuery<FlatRate[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['rates', query], () => api.listFlatRates({ query }));
}

export function useOpeningBalancesQuery(): ApiQuery<FlatOpeningBalance[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['openingBalances', query], () => api.listOpeningBalances({ query }));
}

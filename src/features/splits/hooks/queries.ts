import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  EqualShares,
  ListSplitsData,
  Split,
  SplitDetail,
  SplitParticipant,
  SplitTotals,
} from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  useListApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export type SplitFilter = NonNullable<ListSplitsData['query']['status']>;

export function useSplitsQuery(status: SplitFilter): PagedApiQuery<Split> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, status };
  return usePagedApiQuery(['splits', query], cursor =>
    api.listSplits({ query: { ...query, cursor } }),
  );
}

export function useSplitTotalsQuery(): ApiQuery<SplitTotals> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['splits', { ...query, view: 'totals' }], () => api.getSplitTotals({ query }));
}

export function useSplitQuery(id: string): ApiQuery<SplitDetail> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['splits', { ...query, id }], () => api.getSplit({ query, path: { id } }));
}

export function useParticipantsQuery(): ApiQuery<SplitParticipant[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useListApiQuery(['splits', { ...query, view: 'participants' }], () =>
    api.listSplitParticipants({ query }),
  );
}

export function useEqualSharesQuery(
  input: { total: number; participantCount: number },
  isEnabled: boolean,
): ApiQuery<EqualShares> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, ...input };
  return useApiQuery(
    ['preview', { ...query, view: 'equalShares' }],
    () => api.previewEqualShares({ query }),
    { enabled: isEnabled },
  );
}

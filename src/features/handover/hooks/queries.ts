import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Handover, HandoverSummary } from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useHandoversQuery(): PagedApiQuery<Handover> {
  const api = useApi();
  const buildingId = useBuilding().id;
  return usePagedApiQuery(['handovers', { buildingId }], cursor =>
    api.listHandovers({ query: { buildingId, cursor } }),
  );
}

/** Always refetched, because the admin confirms these figures. */
export function useHandoverSummaryQuery(): ApiQuery<HandoverSummary> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(
    ['handovers', { ...query, view: 'summary' }],
    () => api.getHandoverSummary({ query }),
    { staleTime: 0 },
  );
}

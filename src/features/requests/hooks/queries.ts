import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  MaintenanceRequest,
  RequestCounts,
  RequestDetail,
  RequestState,
} from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useRequestsQuery(filter: {
  state?: RequestState;
}): PagedApiQuery<MaintenanceRequest> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, ...filter };
  return usePagedApiQuery(['requests', query], cursor =>
    api.listRequests({ query: { ...query, cursor } }),
  );
}

export function useRequestCountsQuery(): ApiQuery<RequestCounts> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['requests', { ...query, view: 'counts' }], () =>
    api.countRequests({ query }),
  );
}

export function useRequestQuery(id: string): ApiQuery<RequestDetail> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['requests', { ...query, id }], () => api.getRequest({ query, path: { id } }));
}

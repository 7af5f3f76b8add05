import { useBuilding } from '../../../shared/application/buildingContext';
import type { CalendarDate, Month } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { JobDay, JobTick, Visitor } from '../../../shared/infrastructure/api/generated';
import {
  useListApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export type VisitorScope = 'building' | 'own';

export function useJobDaysQuery(month: Month): ApiQuery<JobDay[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, month };
  return useListApiQuery(['jobTicks', query], () => api.listJobDays({ query }));
}

export function useJobTicksQuery(date: CalendarDate): ApiQuery<JobTick[]> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, date };
  return useListApiQuery(['jobTicks', query], () => api.listJobTicks({ query }));
}

export function useVisitorsQuery(scope: VisitorScope): PagedApiQuery<Visitor> {
  const api = useApi();
  const buildingId = useBuilding().id;

  return usePagedApiQuery(['visitors', { buildingId, scope }], cursor => {
    const query = { buildingId, cursor };
    return scope === 'own' ? api.listOwnVisitors({ query }) : api.listVisitors({ query });
  });
}

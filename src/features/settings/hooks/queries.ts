import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { SchedulePreview, Settings } from '../../../shared/infrastructure/api/generated';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';

export type Schedule = Pick<Settings, 'dueDay' | 'reminderStartDay' | 'reminderEveryDays'>;

export function useSettingsQuery(): ApiQuery<Settings> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['settings', query], () => api.getSettings({ query }), { staleTime: 0 });
}

export function useSchedulePreviewQuery(schedule: Schedule): ApiQuery<SchedulePreview> {
  const api = useApi();
  const query = { buildingId: useBuilding().id, ...schedule };
  return useApiQuery(['preview', { ...query, view: 'schedule' }], () =>
    api.previewSchedule({ query }),
  );
}

import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  Announcement,
  AnnouncementSummary,
  LatestAnnouncement,
} from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  usePagedApiQuery,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useAnnouncementsQuery(): PagedApiQuery<AnnouncementSummary> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return usePagedApiQuery(['announcements', query], cursor =>
    api.listAnnouncements({ query: { ...query, cursor } }),
  );
}

export function useLatestAnnouncementQuery(): ApiQuery<LatestAnnouncement> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['announcements', { ...query, view: 'latest' }], () =>
    api.getLatestAnnouncement({ query }),
  );
}

export function useAnnouncementQuery(id: string): ApiQuery<Announcement> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(['announcements', { ...query, id }], () =>
    api.getAnnouncement({ query, path: { id } }),
  );
}

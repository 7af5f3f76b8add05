import { useEffect, useEffectEvent } from 'react';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Announcement } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import type { ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { useShareText } from '../../../shared/ui/hooks/useShareText';
import { useAnnouncementQuery } from './queries';

interface AnnouncementViewModel {
  query: ApiQuery<Announcement>;
  isAdmin: boolean;
  shareAnnouncement: (announcement: Announcement) => void;
}

/** Marks the announcement read. A failure is not reported: the next visit retries. */
export function useAnnouncementScreen(id: string): AnnouncementViewModel {
  const api = useApi();
  const building = useBuilding();
  const shareText = useShareText();
  const { formatDate } = useFormatters();
  const query = useAnnouncementQuery(id);

  const readMutation = useApiMutation({
    event: 'announcementsChanged',
    sendRequest: () =>
      api.markAnnouncementRead({ query: { buildingId: building.id }, path: { id } }),
  });
  const markRead = useEffectEvent(() => readMutation.submitInput());
  const shouldMarkRead = useIsOnline() && query.data?.isUnread === true;
  useEffect(() => {
    if (shouldMarkRead) {
      markRead();
    }
  }, [shouldMarkRead]);

  function shareAnnouncement({ title, body, createdAt }: Announcement): void {
    const signature = joinDetails(building.name, formatDate(getCalendarDate(createdAt)));
    shareText([title, body, signature].join('\n\n'));
  }

  return { query, isAdmin: building.role === 'admin', shareAnnouncement };
}

import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Notification } from '../../../shared/infrastructure/api/generated';
import {
  useApiQuery,
  usePagedApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure/query/useApiQuery';

export function useInboxQuery(): PagedApiQuery<Notification> {
  const api = useApi();
  return usePagedApiQuery(['notifications'], cursor =>
    api.listNotifications({ query: { cursor } }),
  );
}

export function useUnreadCount(): number {
  const api = useApi();
  return useApiQuery(['unreadCount'], () => api.countUnreadNotifications()).data?.unreadCount ?? 0;
}

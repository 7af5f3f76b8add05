import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { ApiError } from '../../../shared/infrastructure/api/ApiError';
import type { MarkNotificationsReadData } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';

type IdRange = MarkNotificationsReadData['body'];

export function useMarkRead(onError?: (error: ApiError) => void): (range: IdRange) => void {
  const api = useApi();
  return useApiMutation({
    event: 'notificationsRead',
    sendRequest: (body: IdRange) => api.markNotificationsRead({ body }),
    onError,
  }).submitInput;
}

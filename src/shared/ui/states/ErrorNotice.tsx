import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { ApiError } from '../../infrastructure/api/ApiError';
import { Notice } from '../components/Notice';
import { useIosAnnouncement } from '../hooks/announcements';

export function ErrorNotice({ error }: { error: ApiError | null }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : undefined;
  useIosAnnouncement(message);

  return message ? <Notice tone="destructive" icon={CircleAlert} message={message} /> : null;
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { ApiError } from '../../infrastructure/api/ApiError';
import { Notice } from '../components/Notice';

export function ErrorNotice({ error }: { error: ApiError | null }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error && <Notice tone="destructive" icon={CircleAlert} message={getErrorMessage(error)} />;
}

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { ApiError } from '../../infrastructure/api/ApiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: ApiError;
  offlineMessage?: string;
  onRetry: () => void;
}

export function ErrorState({ error, offlineMessage, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = error.code === 'offline';

  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      title={isOffline ? t('offline.title') : t('loadFailed')}
      message={isOffline ? (offlineMessage ?? t('offline.notCached')) : getErrorMessage(error)}
      action={{ label: t('retry'), icon: RefreshCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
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

  if (error.code === 'not_found') {
    return (
      <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')} />
    );
  }
  if (error.code === 'forbidden') {
    return <EmptyState icon={Lock} title={t('forbidden.title')} message={t('forbidden.message')} />;
  }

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

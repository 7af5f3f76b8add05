import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../components/Notice';
import { TextButton } from '../components/TextButton';
import { useIsOnline } from '../hooks/useIsOnline';
import type { QueryState } from './QueryState';
import { useLastUpdatedText } from './useLastUpdatedText';

interface StaleDataNoticeProps {
  query: QueryState<unknown>;
  offlineMessage?: string;
}

export function StaleDataNotice({
  query,
  offlineMessage,
}: StaleDataNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lastUpdated = useLastUpdatedText(query);
  if (isOnline && !query.error) {
    return null;
  }

  return (
    <View className="px-5 pb-2 pt-1">
      {isOnline ? (
        <Notice
          tone="warning"
          icon={CloudAlert}
          message={t('refreshFailed', { lastUpdated })}
          action={<TextButton label={t('retry')} color="warning" onPress={query.refetch} />}
        />
      ) : (
        <Notice icon={WifiOff} message={offlineMessage ?? t('offline.cached', { lastUpdated })} />
      )}
    </View>
  );
}

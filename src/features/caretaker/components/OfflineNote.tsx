import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { useLastUpdatedText } from '../../../shared/ui/states/useLastUpdatedText';
import { useSnapshot } from '../hooks/useSnapshot';

/** Shows the time of the stored snapshot while the device is offline. */
export function OfflineNote(): ReactElement | null {
  const isOnline = useIsOnline();
  const snapshot = useSnapshot();
  const lastUpdated = useLastUpdatedText({
    dataUpdatedAt: snapshot ? Date.parse(snapshot.generatedAt) : 0,
  });

  if (isOnline || !snapshot) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon source={WifiOff} size={20} color="muted-foreground" />
      <Text size="large" color="muted-foreground" className="shrink">
        {lastUpdated}
      </Text>
    </View>
  );
}

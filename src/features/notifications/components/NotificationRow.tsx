import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building';
import FileClock from 'lucide-react-native/icons/file-clock';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Droplets from 'lucide-react-native/icons/droplets';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDependencies } from '../../../shared/application/AppDependencies';
import { joinDetails } from '../../../shared/domain/text';
import type {
  Notification,
  NotificationTarget,
} from '../../../shared/infrastructure/api/generated';
import type { IconSource } from '../../../shared/ui/components/Icon';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { Text } from '../../../shared/ui/components/Text';
import { useInstantText } from '../../../shared/ui/hooks/useInstantText';

const TARGET_ICONS: Record<NotificationTarget, IconSource> = {
  announcement: Megaphone,
  claims: BadgeCheck,
  contract: FileClock,
  dues: IndianRupee,
  home: Building,
  payment: ReceiptIndianRupee,
  request: Wrench,
  split: Users,
  visitors: UserRoundCheck,
  water: Droplets,
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation('notifications');
  const { notifier } = useDependencies();
  const getInstantText = useInstantText();
  const isUnread = notification.readAt === null;

  return (
    <Pressable
      role="button"
      onPress={() => notifier.tappedNotification.setValue(notification)}
      className={`flex-row gap-3 px-4 py-3 active:opacity-60 ${isUnread ? 'bg-selection' : 'bg-card'}`}
    >
      <IconTile
        icon={TARGET_ICONS[notification.target] ?? Building}
        tone={isUnread ? 'accent' : 'neutral'}
      />
      <View className="flex-1 gap-0.5">
        <Text size="row" weight={isUnread ? 'bold' : 'medium'}>
          {notification.title}
        </Text>
        <Text>{notification.body}</Text>
        <Text size="caption" color="muted-foreground">
          {joinDetails(
            isUnread && t('new'),
            getInstantText(notification.createdAt),
            notification.buildingName,
          )}
        </Text>
      </View>
    </Pressable>
  );
}

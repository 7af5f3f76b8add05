import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../../../shared/ui/components/CountBadge';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { useUnreadCount } from '../hooks/queries';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const label = unreadCount > 0 ? `${t('title')}, ${t('unread', { unreadCount })}` : t('title');

  return (
    <View>
      <IconButton
        hasOutline
        icon={Bell}
        label={label}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden className="pointer-events-none absolute -right-1 -top-1">
          <CountBadge count={unreadCount} />
        </View>
      )}
    </View>
  );
}

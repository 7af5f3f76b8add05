import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { PermissionNotice } from '../../../shared/ui/states/PermissionNotice';
import { NotificationRow } from '../components/NotificationRow';
import { useInboxQuery, useUnreadCount } from '../hooks/queries';
import { useIsPermissionDenied } from '../hooks/useIsPermissionDenied';
import { useMarkRead } from '../hooks/useMarkRead';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useInboxQuery();
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead(useErrorToast());
  const isPermissionDenied = useIsPermissionDenied();
  const lastId = query.data?.[0]?.id;

  const markAllButton = unreadCount > 0 && lastId !== undefined && (
    <IconButton
      hasOutline
      icon={CheckCheck}
      label={t('markAllRead')}
      onPress={() => markRead({ firstId: 0, lastId })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={unreadCount > 0 ? t('unread', { unreadCount }) : null}
          action={markAllButton}
        />
      }
    >
      {isPermissionDenied && (
        <View className="px-5 pb-3">
          <PermissionNotice message={t('denied')} />
        </View>
      )}
      <PagedCardList
        query={query}
        getKey={notification => String(notification.id)}
        renderRow={notification => <NotificationRow notification={notification} />}
        emptyState={<EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/components/Button';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { AnnouncementActions } from '../components/AnnouncementActions';
import { AnnouncementCard } from '../components/AnnouncementCard';
import { useAnnouncementScreen } from '../hooks/useAnnouncementScreen';

export function AnnouncementScreen({
  route,
}: StaticScreenProps<{ announcementId: string }>): ReactElement {
  const { t } = useTranslation(['announcements', 'common']);
  const navigation = useNavigation();
  const { query, isAdmin, shareAnnouncement } = useAnnouncementScreen(route.params.announcementId);

  const editButton = isAdmin && query.isSuccess && (
    <IconButton
      hasOutline
      icon={Pencil}
      label={t('edit.title')}
      onPress={() => navigation.navigate('EditAnnouncement', { announcement: query.data })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={isAdmin ? t('announcement') : t('notice')} action={editButton} />
      }
    >
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 1 }}>
        {announcement => (
          <ScrollContent canRefresh>
            <AnnouncementCard announcement={announcement} />
            <Button
              icon={Share2}
              label={t('common:share')}
              onPress={() => shareAnnouncement(announcement)}
            />
            {isAdmin && <AnnouncementActions announcement={announcement} />}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Button } from '../../../shared/ui/components/Button';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { AnnouncementRow } from '../components/AnnouncementRow';
import { useAnnouncementsQuery } from '../hooks/queries';

export function AnnouncementsScreen(): ReactElement {
  const { t } = useTranslation(['announcements', 'navigation']);
  const navigation = useNavigation();
  const building = useBuilding();
  const query = useAnnouncementsQuery();
  const isAdmin = building.role === 'admin';
  const title = isAdmin ? t('navigation:menu.Announcements') : t('navigation:tabs.Notices');

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={building.name} />}
      footer={
        isAdmin && (
          <Button
            icon={Plus}
            label={t('post.title')}
            onPress={() => navigation.navigate('PostAnnouncement')}
          />
        )
      }
    >
      <PagedCardList
        query={query}
        getKey={announcement => announcement.id}
        renderRow={announcement => <AnnouncementRow announcement={announcement} />}
        emptyState={
          <EmptyState
            icon={Megaphone}
            title={t('empty.title')}
            message={isAdmin ? t('empty.adminMessage') : t('empty.residentMessage')}
          />
        }
      />
    </Screen>
  );
}

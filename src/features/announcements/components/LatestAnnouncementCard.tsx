import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Section } from '../../../shared/ui/components/Section';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { useLatestAnnouncementQuery } from '../hooks/queries';
import { AnnouncementRow } from './AnnouncementRow';

/** A titled section for Home. Renders nothing until the building has an announcement. */
export function LatestAnnouncementCard(): ReactElement | null {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const announcement = useLatestAnnouncementQuery().data?.announcement;
  if (!announcement) {
    return null;
  }

  return (
    <Section
      title={t('latest')}
      action={
        <TextButton label={t('allNotices')} onPress={() => navigation.navigate('Announcements')} />
      }
    >
      <RowGroup>
        <AnnouncementRow announcement={announcement} />
      </RowGroup>
    </Section>
  );
}

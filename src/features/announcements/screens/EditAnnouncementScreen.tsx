import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Announcement } from '../../../shared/infrastructure/api/generated';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { AnnouncementFields } from '../components/AnnouncementFields';
import { useEditAnnouncementForm } from '../hooks/useEditAnnouncementForm';

export function EditAnnouncementScreen({
  route,
}: StaticScreenProps<{ announcement: Announcement }>): ReactElement {
  const { t } = useTranslation(['announcements', 'common']);
  const form = useEditAnnouncementForm(route.params.announcement);

  return (
    <FormScreen title={t('edit.title')} form={form} submitLabel={t('common:save')}>
      <AnnouncementFields control={form.control} bodyHint={t('edit.hint')} />
    </FormScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { SwitchField } from '../../../shared/ui/forms/SwitchField';
import { AnnouncementFields } from '../components/AnnouncementFields';
import { usePostAnnouncementForm } from '../hooks/usePostAnnouncementForm';

export function PostAnnouncementScreen(): ReactElement {
  const { t } = useTranslation('announcements');
  const building = useBuilding();
  const form = usePostAnnouncementForm();

  return (
    <FormScreen
      title={t('post.title')}
      subtitle={building.name}
      form={form}
      submitLabel={t('post.action')}
    >
      <AnnouncementFields control={form.control} bodyHint={t('post.hint')} />
      <SwitchField control={form.control} name="pinned" label={t('pin.add')} hint={t('pin.hint')} />
    </FormScreen>
  );
}

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Announcement } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { buildAnnouncementValues, type AnnouncementValues } from '../domain/announcementValues';

export function useEditAnnouncementForm(announcement: Announcement): FormModel<AnnouncementValues> {
  const { t } = useTranslation('announcements');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues: buildAnnouncementValues(announcement) });
  const { record, reloadRecord } = useEditedRecord({
    form,
    source: announcement,
    buildValues: buildAnnouncementValues,
    fetchLatest: ({ id }) => api.getAnnouncement({ query, path: { id } }),
  });

  const mutation = useApiMutation({
    event: 'announcementsChanged',
    awaitedResource: 'announcements',
    reloadRecord,
    sendRequest: ({ title, body }: AnnouncementValues, headers) =>
      api.updateAnnouncement({
        query,
        headers,
        path: { id: record.id },
        body: { title, body, version: record.version },
      }),
    onSuccess: () => closeWithToast(t('edit.saved')),
  });

  return buildFormModel(form, mutation);
}

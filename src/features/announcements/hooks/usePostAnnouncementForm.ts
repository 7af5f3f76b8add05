import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import type { AnnouncementValues } from '../domain/announcementValues';

export function usePostAnnouncementForm(): FormModel<AnnouncementValues> {
  const { t } = useTranslation('announcements');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm<AnnouncementValues>({
    defaultValues: { title: '', body: '', pinned: false },
  });

  const mutation = useApiMutation({
    event: 'announcementsChanged',
    sendRequest: (body: AnnouncementValues, headers) =>
      api.publishAnnouncement({ query, headers, body }),
    onSuccess: () => closeWithToast(t('post.published')),
  });

  return buildFormModel(form, mutation);
}

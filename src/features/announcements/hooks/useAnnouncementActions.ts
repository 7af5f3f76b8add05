import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Announcement } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

interface AnnouncementActionsModel {
  isPinning: boolean;
  isDeleting: boolean;
  togglePin: () => void;
  confirmDeletion: () => void;
}

export function useAnnouncementActions({ id, pinned }: Announcement): AnnouncementActionsModel {
  const { t } = useTranslation(['announcements', 'common']);
  const api = useApi();
  const target = { query: { buildingId: useBuilding().id }, path: { id } };
  const showToast = useToast();
  const showError = useErrorToast();
  const closeWithToast = useCloseWithToast();
  const requestConfirmation = useConfirmation();

  const pinMutation = useApiMutation({
    event: 'announcementsChanged',
    sendRequest: () => api.setAnnouncementPinned({ ...target, body: { pinned: !pinned } }),
    onSuccess: updated => showToast(updated.pinned ? t('pin.added') : t('pin.removed')),
    onError: showError,
  });
  const deleteMutation = useApiMutation({
    event: 'announcementsChanged',
    sendRequest: (_input: void, headers) => api.deleteAnnouncement({ ...target, headers }),
    onSuccess: () => closeWithToast(t('delete.deleted')),
    onError: showError,
  });

  return {
    isPinning: pinMutation.isPending,
    isDeleting: deleteMutation.isPending,
    togglePin: pinMutation.submitInput,
    confirmDeletion: () =>
      requestConfirmation({
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
        onConfirm: deleteMutation.submitInput,
      }),
  };
}

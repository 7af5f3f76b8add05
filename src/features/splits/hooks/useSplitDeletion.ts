import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';

interface SplitDeletion {
  isPending: boolean;
  confirmDeletion: () => void;
}

export function useSplitDeletion(id: string): SplitDeletion {
  const { t } = useTranslation('splits');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const requestConfirmation = useConfirmation();

  const { isPending, submitInput } = useApiMutation({
    event: 'splitsChanged',
    sendRequest: (_input: void, headers) => api.deleteSplit({ query, headers, path: { id } }),
    onSuccess: () => closeWithToast(t('delete.deleted')),
    onError: useErrorToast(),
  });

  return {
    isPending,
    confirmDeletion: () =>
      requestConfirmation({
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('delete.action'),
        isDestructive: true,
        onConfirm: submitInput,
      }),
  };
}

import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Flat } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

interface OwnFlatJoin {
  isPending: boolean;
  confirmJoin: () => void;
}

export function useOwnFlatJoin({ id, label }: Flat): OwnFlatJoin {
  const { t } = useTranslation('flats');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const showToast = useToast();
  const requestConfirmation = useConfirmation();

  const { isPending, submitInput } = useApiMutation({
    event: 'flatsChanged',
    sendRequest: () => api.joinOwnFlat({ query, path: { id } }),
    onSuccess: () => showToast(t('ownFlat.done', { label })),
    onError: useErrorToast(),
  });

  return {
    isPending,
    confirmJoin: () =>
      requestConfirmation({
        title: t('ownFlat.title', { label }),
        message: t('ownFlat.message'),
        confirmLabel: t('ownFlat.confirm'),
        onConfirm: submitInput,
      }),
  };
}

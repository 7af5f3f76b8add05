import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { FlatDetail } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { formatAmount } from '../../../shared/domain/money';
import { useFlatBalanceQuery } from '../../payments';

interface FlatRemoval {
  isPending: boolean;
  removeLabel: string;
  confirmRemoval: () => void;
  restoreFlat: () => void;
}

export function useFlatRemoval({ id, label, hasHistory }: FlatDetail): FlatRemoval {
  const { t } = useTranslation('flats');
  const api = useApi();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const closeWithToast = useCloseWithToast();
  const requestConfirmation = useConfirmation();
  const request = { query: { buildingId: useBuilding().id }, path: { id } };
  const balanceQuery = useFlatBalanceQuery(id);
  const action = hasHistory ? 'archive' : 'delete';

  const removal = useApiMutation({
    event: 'flatsChanged',
    sendRequest: () => api.removeFlat(request),
    onSuccess: ({ outcome }) => closeWithToast(t(`outcomes.${outcome}`, { label })),
    onError: showErrorToast,
  });
  const restoration = useApiMutation({
    event: 'flatsChanged',
    sendRequest: () => api.restoreFlat(request),
    onSuccess: () => showToast(t('outcomes.restored', { label })),
    onError: showErrorToast,
  });

  async function confirmRemoval(): Promise<void> {
    const { data: balance, error } = await balanceQuery.refetch();
    if (error) {
      showErrorToast(error);
      return;
    }

    requestConfirmation({
      title: t(`${action}.title`, { label }),
      message: t(`${action}.message`, { amount: formatAmount(balance?.unpaidAmount ?? 0) }),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
      onConfirm: removal.submitInput,
    });
  }

  return {
    isPending: removal.isPending || restoration.isPending,
    removeLabel: t(`${action}.action`),
    restoreFlat: restoration.submitInput,
    confirmRemoval,
  };
}

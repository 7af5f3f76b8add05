import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Levy } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';

export function useLevyCancellation(): {
  isPending: boolean;
  confirmCancellation: (levy: Levy) => void;
} {
  const { t } = useTranslation('dues');
  const requestConfirmation = useConfirmation();
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();

  const mutation = useApiMutation({
    event: 'duesChanged',
    sendRequest: (id: string) => api.cancelLevy({ query, path: { id } }),
    onSuccess: () => closeWithToast(t('levies.cancelled')),
    onError: useErrorToast(),
  });

  function confirmCancellation({ id, name, collectedAmount }: Levy): void {
    requestConfirmation({
      title: t('levies.cancelTitle', { name }),
      message: t('levies.cancelMessage', { amount: formatAmount(collectedAmount) }),
      confirmLabel: t('levies.cancel'),
      cancelLabel: t('levies.keep'),
      isDestructive: true,
      onConfirm: () => mutation.submitInput(id),
    });
  }

  return { isPending: mutation.isPending, confirmCancellation };
}

import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Claim } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

interface ClaimWithdrawal {
  isPending: boolean;
  requestWithdrawal: () => void;
}

export function useClaimWithdrawal({ id, amount }: Claim): ClaimWithdrawal {
  const { t } = useTranslation('claims');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const mutation = useApiMutation({
    event: 'claimsChanged',
    sendRequest: (_input: void, headers) => api.withdrawClaim({ query, headers, path: { id } }),
    onSuccess: () => showToast(t('withdraw.withdrawn')),
    onError: useErrorToast(),
  });

  return {
    isPending: mutation.isPending,
    requestWithdrawal: () =>
      requestConfirmation({
        title: t('withdraw.title'),
        message: t('withdraw.message', { amount: formatAmount(amount) }),
        confirmLabel: t('withdraw.action'),
        isDestructive: true,
        onConfirm: mutation.submitInput,
      }),
  };
}

import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { ScheduledRate } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { useScheduledRateText } from './useScheduledRateText';

/** Without `flatIds`, a change of the building's rate. */
export type ScheduledChange = ScheduledRate & { flatIds?: string[] };

interface RateCancellation {
  canCancel: boolean;
  confirmCancellation: (change: ScheduledChange) => void;
}

export function useRateCancellation(): RateCancellation {
  const { t } = useTranslation('settings');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const getRateText = useScheduledRateText();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const mutation = useApiMutation({
    event: 'settingsChanged',
    sendRequest: ({ effectiveMonth, flatIds }: ScheduledChange) =>
      api.cancelScheduledRates({ query, body: { effectiveMonth, flatIds } }),
    onSuccess: () => showToast(t('scheduled.undone')),
    onError: useErrorToast(),
  });

  return {
    canCancel: useIsOnline() && !mutation.isPending,
    confirmCancellation: change =>
      requestConfirmation({
        title: t('scheduled.undoTitle'),
        message: t('scheduled.undoMessage', { rate: getRateText(change) }),
        confirmLabel: t('scheduled.undoConfirm'),
        cancelLabel: t('scheduled.keep'),
        onConfirm: () => mutation.submitInput(change),
      }),
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { WaterBill } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

interface Reversal {
  isPending: boolean;
  confirmReversal: () => void;
}

/** A reversal ends on the bill's month, where it can be corrected and posted again. */
export function useReverseWaterBill({ id, month }: WaterBill): Reversal {
  const { t } = useTranslation('water');
  const { formatDate } = useFormatters();
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const requestConfirmation = useConfirmation();
  const navigation = useNavigation();
  const showToast = useToast();

  const mutation = useApiMutation({
    event: 'waterChanged',
    sendRequest: (_input: void, headers) => api.reverseWaterBill({ query, headers, path: { id } }),
    onSuccess: () => {
      navigation.dispatch(StackActions.popTo('WaterBilling', { month }));
      showToast(t('reverse.done'));
    },
    onError: useErrorToast(),
  });

  return {
    isPending: mutation.isPending,
    confirmReversal: () =>
      requestConfirmation({
        title: t('reverse.title', { month: formatDate(month, 'monthYear') }),
        message: t('reverse.message'),
        confirmLabel: t('reverse.action'),
        isDestructive: true,
        onConfirm: mutation.submitInput,
      }),
  };
}

import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../shared/i18n/useErrorMessage';
import type { Payment } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
  type ApiMutationOptions,
} from '../../../shared/infrastructure/query/useApiMutation';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import type { PaymentValues } from '../domain/paymentValues';

/** Saves a payment, and asks for confirmation when its reference is already recorded. */
export function usePaymentMutation(
  options: Pick<
    ApiMutationOptions<PaymentValues, Payment>,
    'sendRequest' | 'awaitedResource' | 'reloadRecord' | 'onSuccess'
  >,
): ApiMutation<PaymentValues> {
  const { t } = useTranslation('payments');
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();

  const mutation: ApiMutation<PaymentValues> = useApiMutation({
    ...options,
    event: 'paymentsChanged',
    errorHandlers: {
      reference_duplicate: (error, values) =>
        requestConfirmation({
          title: t('duplicate.title'),
          message: getErrorMessage(error),
          confirmLabel: t('duplicate.confirm'),
          onConfirm: () => mutation.submitInput({ ...values, allowDuplicateRef: true }),
        }),
    },
  });
  return mutation;
}

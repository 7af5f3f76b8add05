import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { PaymentDetail } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

interface DeletionValues {
  reason: string;
}

interface DeletePaymentFormModel extends FormModel<DeletionValues> {
  setReason: (reason: string) => void;
}

export function useDeletePaymentForm({
  id,
  version,
  receiptNumber,
}: PaymentDetail): DeletePaymentFormModel {
  const { t } = useTranslation('payments');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm<DeletionValues>({ defaultValues: { reason: '' } });

  const mutation = useApiMutation({
    event: 'paymentsChanged',
    sendRequest: ({ reason }: DeletionValues, headers) =>
      api.deletePayment({ query, headers, path: { id }, body: { version, reason } }),
    onSuccess: () => closeWithToast(t('delete.deleted', { receiptNumber })),
  });

  return {
    ...buildFormModel(form, mutation),
    setReason: reason => form.setValue('reason', reason, { shouldValidate: true }),
  };
}

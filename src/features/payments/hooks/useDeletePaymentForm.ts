import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { PaymentDetail } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

interface DeletionValues {
  reason: string;
}

interface DeletePaymentFormModel extends FormModel<DeletionValues> {
  payment: PaymentDetail;
  setReason: (reason: string) => void;
}

const EMPTY_VALUES: DeletionValues = { reason: '' };

export function useDeletePaymentForm(payment: PaymentDetail): DeletePaymentFormModel {
  const { t } = useTranslation('payments');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const { record, reloadRecord } = useEditedRecord({
    form,
    source: payment,
    buildValues: () => EMPTY_VALUES,
    fetchLatest: ({ id }) => api.getPayment({ query, path: { id } }),
  });

  const mutation = useApiMutation({
    event: 'paymentsChanged',
    reloadRecord,
    sendRequest: ({ reason }: DeletionValues, headers) =>
      api.deletePayment({
        query,
        headers,
        path: { id: record.id },
        body: { version: record.version, reason },
      }),
    onSuccess: () => closeWithToast(t('delete.deleted', { receiptNumber: record.receiptNumber })),
  });

  return {
    ...buildFormModel(form, mutation),
    payment: record,
    setReason: reason => form.setValue('reason', reason, { shouldValidate: true }),
  };
}

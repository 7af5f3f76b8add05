import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { PaymentDetail } from '../../../shared/infrastructure/api/generated';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { buildPaymentBody, buildPaymentValues, type PaymentValues } from '../domain/paymentValues';
import { usePaymentMutation } from './usePaymentMutation';

export function useEditPaymentForm(payment: PaymentDetail): FormModel<PaymentValues> {
  const { t } = useTranslation('payments');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm({ defaultValues: buildPaymentValues(payment) });
  const { receiptNumber } = payment;
  const { record, reloadRecord } = useEditedRecord({
    form,
    source: payment,
    buildValues: buildPaymentValues,
    fetchLatest: ({ id }) => api.getPayment({ query, path: { id } }),
  });

  const mutation = usePaymentMutation({
    awaitedResource: 'payment',
    reloadRecord,
    sendRequest: (values, headers) =>
      api.updatePayment({
        query,
        headers,
        path: { id: record.id },
        body: { ...buildPaymentBody(values), version: record.version },
      }),
    onSuccess: () => closeWithToast(t('edit.saved', { receiptNumber })),
  });

  return buildFormModel(form, mutation);
}

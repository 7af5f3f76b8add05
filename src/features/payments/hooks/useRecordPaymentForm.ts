import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import { formatAmount, parseAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { FlatBalance } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import {
  buildPaymentBody,
  buildPaymentValues,
  sumDuesThroughMonth,
  type PaymentValues,
} from '../domain/paymentValues';
import { usePaymentMutation } from './usePaymentMutation';

interface RecordPaymentFormModel extends FormModel<PaymentValues> {
  /** The typed amount in paise, or 0 while it is invalid. */
  amount: number;
}

export function useRecordPaymentForm(
  { flatId, unpaidDues }: FlatBalance,
  month: Month,
): RecordPaymentFormModel {
  const { t } = useTranslation('payments');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const defaultValues = buildPaymentValues({
    month,
    amount: sumDuesThroughMonth(unpaidDues, month),
    method: 'cash',
    paidOn: useToday(),
    ref: null,
  });
  const form = useForm({ defaultValues });
  const amount = parseAmount(useWatch({ control: form.control, name: 'amount' })) ?? 0;

  // A cached balance can be outdated. After a submit the amount is fixed, so that a retry matches.
  const { dirtyFields, isSubmitted } = form.formState;
  const updateSuggestedAmount = useEffectEvent((defaultValue: string) => {
    if (!dirtyFields.amount && !isSubmitted) {
      form.resetField('amount', { defaultValue });
    }
  });
  useEffect(() => updateSuggestedAmount(defaultValues.amount), [defaultValues.amount]);

  const mutation = usePaymentMutation({
    sendRequest: (values, headers) =>
      api.recordPayment({ query, headers, body: { ...buildPaymentBody(values), flatId } }),
    onSuccess: payment =>
      closeWithToast(t('record.recorded', { ...payment, amount: formatAmount(payment.amount) })),
  });

  return { ...buildFormModel(form, mutation), amount: amount <= LIMITS.maxAmount ? amount : 0 };
}

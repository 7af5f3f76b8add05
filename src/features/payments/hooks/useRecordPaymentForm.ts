import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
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
import type { PreviewedPayment } from './queries';
import { useLateFeeOverride, type LateFeeOverride } from './useLateFeeOverride';
import { usePaymentMutation } from './usePaymentMutation';

interface RecordPaymentFormModel extends FormModel<PaymentValues> {
  /** Its `amount` is 0 while the typed text is invalid. */
  typedPayment: PreviewedPayment;
  lateFee: LateFeeOverride;
  isSubmitted: boolean;
}

/** A cached balance can be outdated. After a submit the amount is fixed, so that a retry matches. */
function useSuggestedAmount(form: UseFormReturn<PaymentValues>, suggestedAmount: string): void {
  const { dirtyFields, isSubmitted } = form.formState;
  const updateAmount = useEffectEvent((defaultValue: string) => {
    if (!dirtyFields.amount && !isSubmitted) {
      form.resetField('amount', { defaultValue });
    }
  });
  useEffect(() => updateAmount(suggestedAmount), [suggestedAmount]);
}

export function useRecordPaymentForm(balance: FlatBalance, month: Month): RecordPaymentFormModel {
  const { t } = useTranslation('payments');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const { flatId, unpaidDues } = balance;
  const lateFee = useLateFeeOverride(balance, month);
  const defaultValues = buildPaymentValues({
    month,
    amount: sumDuesThroughMonth(unpaidDues, month) + lateFee.balanceChange,
    method: 'cash',
    paidOn: useToday(),
    ref: null,
  });
  const form = useForm({ defaultValues });
  useSuggestedAmount(form, defaultValues.amount);

  const mutation = usePaymentMutation({
    sendRequest: (values, headers) =>
      api.recordPayment({
        query,
        headers,
        body: { ...buildPaymentBody(values), flatId, lateFee: lateFee.newAmount },
      }),
    onSuccess: payment =>
      closeWithToast(t('record.recorded', { ...payment, amount: formatAmount(payment.amount) })),
  });

  const [amountText, paidOn] = useWatch({ control: form.control, name: ['amount', 'paidOn'] });
  const typedAmount = parseAmount(amountText) ?? 0;
  const amount = typedAmount <= LIMITS.maxAmount ? typedAmount : 0;
  return {
    ...buildFormModel(form, mutation),
    isDirty: form.formState.isDirty || lateFee.balanceChange !== 0,
    isSubmitted: form.formState.isSubmitted,
    typedPayment: { flatId, month, amount, paidOn, lateFee: lateFee.newAmount },
    lateFee,
  };
}

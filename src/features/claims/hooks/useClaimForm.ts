import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getMonthOfDate, type CalendarDate } from '../../../shared/domain/calendar';
import {
  formatAmount,
  formatRupees,
  parseAmount,
  parseValidAmount,
} from '../../../shared/domain/money';
import { trimToNull } from '../../../shared/domain/text';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { ResidentFlat } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useToday } from '../../../shared/ui/hooks/useToday';

interface ClaimValues {
  amount: string;
  reference: string;
  paidOn: CalendarDate;
}

export interface ClaimFormModel extends FormModel<ClaimValues> {
  /** 0 while the typed amount cannot be parsed. */
  amount: number;
  /** Runs `action` if the amount is valid, and otherwise shows its error. */
  runWithValidAmount: (action: () => void) => Promise<void>;
}

/** The amount ignores later refetches, so the claim has the amount that was sent to the UPI app. */
export function useClaimForm({ flatId, payableAmount }: ResidentFlat): ClaimFormModel {
  const { t } = useTranslation('claims');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm<ClaimValues>({
    mode: 'onTouched',
    defaultValues: {
      amount: payableAmount > 0 ? formatRupees(payableAmount) : '',
      reference: '',
      paidOn: useToday(),
    },
  });
  const amountText = useWatch({ control: form.control, name: 'amount' });

  const mutation = useApiMutation({
    event: 'claimsChanged',
    sendRequest: ({ amount, reference, paidOn }: ClaimValues, headers) => {
      const fields = { amount: parseValidAmount(amount), ref: trimToNull(reference), paidOn };
      const body = { ...fields, flatId, month: getMonthOfDate(paidOn) };
      return api.submitClaim({ query, headers, body });
    },
    onSuccess: claim => closeWithToast(t('pay.submitted', { amount: formatAmount(claim.amount) })),
  });

  async function runWithValidAmount(action: () => void): Promise<void> {
    // A touched field is revalidated on each change, which clears the error.
    form.setValue('amount', amountText, { shouldTouch: true });
    if (await form.trigger('amount', { shouldFocus: true })) {
      action();
    }
  }

  return {
    ...buildFormModel(form, mutation),
    amount: parseAmount(amountText) ?? 0,
    runWithValidAmount,
  };
}

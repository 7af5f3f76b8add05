import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getMonthOfDate } from '../../../shared/domain/calendar';
import { formatAmount, parseAmount, parseValidAmount } from '../../../shared/domain/money';
import { trimToNull } from '../../../shared/domain/text';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { ResidentFlat } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { buildClaimValues, type ClaimValues } from '../domain/claimValues';
import { usePayableAmountSync, type PayableAmountSync } from './usePayableAmountSync';
import { useUpiLaunchStorage, type UpiLaunch } from './useUpiLaunchStorage';

export interface ClaimFormModel extends FormModel<ClaimValues>, PayableAmountSync {
  payableAmount: number;
  /** 0 while the typed amount cannot be parsed. */
  amount: number;
  /** Locks a valid amount and runs `action`, or shows the amount's error. */
  runWithValidAmount: (action: () => void) => Promise<void>;
}

export function useClaimForm(
  { flatId, payableAmount }: ResidentFlat,
  launch?: UpiLaunch,
): ClaimFormModel {
  const { t } = useTranslation('claims');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const today = useToday();
  const { deleteLaunch } = useUpiLaunchStorage(query.buildingId);
  const form = useForm<ClaimValues>({
    mode: 'onTouched',
    defaultValues: buildClaimValues(launch?.amount ?? payableAmount, launch?.paidOn ?? today),
  });
  const amountSync = usePayableAmountSync(form, {
    payableAmount,
    isInitiallyLocked: launch !== undefined,
  });
  const amountText = useWatch({ control: form.control, name: 'amount' });

  const mutation = useApiMutation({
    event: 'claimsChanged',
    sendRequest: ({ amount, reference, paidOn }: ClaimValues, headers) => {
      const fields = { amount: parseValidAmount(amount), ref: trimToNull(reference), paidOn };
      const body = { ...fields, flatId, month: getMonthOfDate(paidOn) };
      return api.submitClaim({ query, headers, body });
    },
    onSuccess: claim => {
      deleteLaunch();
      closeWithToast(t('pay.submitted', { amount: formatAmount(claim.amount) }));
    },
  });

  async function runWithValidAmount(action: () => void): Promise<void> {
    // A touched field is revalidated on each change, which clears the error.
    form.setValue('amount', amountText, { shouldTouch: true });
    if (await form.trigger('amount', { shouldFocus: true })) {
      amountSync.lockAmount();
      action();
    }
  }

  return {
    ...buildFormModel(form, mutation),
    ...amountSync,
    payableAmount,
    amount: parseAmount(amountText) ?? 0,
    runWithValidAmount,
  };
}

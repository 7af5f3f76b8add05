import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { buildClaimValues, type ClaimValues } from '../domain/claimValues';

export interface PayableAmountSync {
  /** Stops the synchronization, because the user may be paying the displayed amount. */
  lockAmount: () => void;
  /** `payableAmount` changed after the amount was edited, locked or submitted. */
  hasPayableAmountChanged: boolean;
}

/** A cached `payableAmount` can be outdated, so an untouched amount field follows its refetches. */
export function usePayableAmountSync(
  form: UseFormReturn<ClaimValues>,
  { payableAmount, isInitiallyLocked }: { payableAmount: number; isInitiallyLocked: boolean },
): PayableAmountSync {
  const [isLocked, setIsLocked] = useState(isInitiallyLocked);
  const [syncedAmount, setSyncedAmount] = useState(payableAmount);
  const { dirtyFields, isSubmitted, defaultValues } = form.formState;
  const shouldSync = !isLocked && !dirtyFields.amount && !isSubmitted;

  const syncAmount = useEffectEvent((nextAmount: number) => {
    if (shouldSync && nextAmount !== syncedAmount) {
      const { amount } = buildClaimValues(nextAmount, form.getValues('paidOn'));
      form.reset({ ...defaultValues, amount }, { keepDirtyValues: true });
      setSyncedAmount(nextAmount);
    }
  });
  useEffect(() => syncAmount(payableAmount), [payableAmount]);

  return {
    lockAmount: () => setIsLocked(true),
    hasPayableAmountChanged: !shouldSync && payableAmount !== syncedAmount,
  };
}

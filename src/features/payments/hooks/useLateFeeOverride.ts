import { useState } from 'react';
import type { Month } from '../../../shared/domain/calendar';
import type { FlatBalance } from '../../../shared/infrastructure/api/generated';
import { isLateFeeOfMonth } from '../domain/paymentValues';
import { useMonthDuesQuery } from './queries';

export interface LateFeeOverride {
  /** The fee to send with the payment. Undefined leaves the stored fee as it is. */
  newAmount: number | undefined;
  /** The month's fee with the override applied; 0 when there is none or it is waived. */
  amount: number;
  unpaidAmount: number;
  /** What the override adds to the flat's balance. */
  balanceChange: number;
  setAmount: (amount: number) => void;
}

export function useLateFeeOverride(
  { flatId, unpaidDues }: FlatBalance,
  month: Month,
): LateFeeOverride {
  const [newAmount, setAmount] = useState<number>();
  const monthDues = useMonthDuesQuery(flatId, month).data ?? [];
  const settledDues = monthDues.filter(due => due.remainingAmount === 0 && !due.waived);
  const storedFee = [...unpaidDues, ...settledDues].find(due => isLateFeeOfMonth(due, month));

  const storedAmount = storedFee?.amount ?? 0;
  const amount = newAmount ?? storedAmount;
  const unpaidAmount = amount - (storedFee?.paidAmount ?? 0);
  return { newAmount, amount, unpaidAmount, balanceChange: amount - storedAmount, setAmount };
}

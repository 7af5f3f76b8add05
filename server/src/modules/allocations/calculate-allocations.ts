import { groupBy } from '../../common/arrays.ts';
import type { Month } from '../../common/calendar.ts';

/** A due with an unpaid remainder, or a payment with an unallocated remainder. */
export interface OpenItem {
  id: string;
  flatId: string;
  month: Month;
  remainingAmount: number;
}

export interface Allocation {
  paymentId: string;
  dueId: string;
  amount: number;
}

/**
 * Allocates each payment to its flat's dues of the same month, then to the flat's other dues.
 * `payments` and `dues` must be sorted oldest first.
 */
export function calculateAllocations(payments: OpenItem[], dues: OpenItem[]): Allocation[] {
  const mutableDues = dues.map(due => ({ ...due }));
  const duesByFlatId = groupBy(mutableDues, due => due.flatId);
  const allocations: Allocation[] = [];

  for (const payment of payments) {
    const flatDues = duesByFlatId.get(payment.flatId) ?? [];
    const sameMonthDues = flatDues.filter(due => due.month === payment.month);
    const otherDues = flatDues.filter(due => due.month !== payment.month);

    let availableAmount = payment.remainingAmount;
    for (const due of [...sameMonthDues, ...otherDues]) {
      const amount = Math.min(availableAmount, due.remainingAmount);
      if (amount > 0) {
        allocations.push({ paymentId: payment.id, dueId: due.id, amount });
        availableAmount -= amount;
        due.remainingAmount -= amount;
      }
    }
  }
  return allocations;
}

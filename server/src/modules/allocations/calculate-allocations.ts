import { groupBy } from '../../common/arrays.ts';
import {
  addMonths,
  getCalendarMonth,
  getDateInMonth,
  type CalendarDate,
  type Instant,
  type Month,
} from '../../common/calendar.ts';

/** A due with an unpaid remainder, or a payment with an unallocated remainder. */
export interface OpenItem {
  id: string;
  flatId: string;
  month: Month;
  remainingAmount: number;
  createdAt: Instant;
}

export interface OpenDue extends OpenItem {
  dueDate: CalendarDate;
}

export interface Allocation {
  paymentId: string;
  dueId: string;
  amount: number;
}

interface BillingSchedule {
  dueDay: number;
  now: Instant;
}

function isDueAfterNextMaintenance(due: OpenDue, { dueDay, now }: BillingSchedule): boolean {
  return due.dueDate > getDateInMonth(addMonths(getCalendarMonth(now), 1), dueDay);
}

/**
 * The dues of the payment's month, then the others. An advance is reserved for the maintenance that
 * falls due before a charge created after it, so that charge comes last, once that maintenance is issued.
 */
function listPayableDues(payment: OpenItem, dues: OpenDue[], schedule: BillingSchedule): OpenDue[] {
  const isDeferred = (due: OpenDue): boolean =>
    due.createdAt > payment.createdAt &&
    isDueAfterNextMaintenance(due, { ...schedule, now: due.createdAt });
  const currentDues = dues.filter(due => !isDeferred(due));

  return [
    ...currentDues.filter(due => due.month === payment.month),
    ...currentDues.filter(due => due.month !== payment.month),
    ...dues.filter(due => isDeferred(due) && !isDueAfterNextMaintenance(due, schedule)),
  ];
}

/** `payments` and `dues` must be sorted oldest first. */
export function calculateAllocations(
  payments: OpenItem[],
  dues: OpenDue[],
  schedule: BillingSchedule,
): Allocation[] {
  const mutableDues = dues.map(due => ({ ...due }));
  const duesByFlatId = groupBy(mutableDues, due => due.flatId);
  const allocations: Allocation[] = [];

  for (const payment of payments) {
    let availableAmount = payment.remainingAmount;
    for (const due of listPayableDues(payment, duesByFlatId.get(payment.flatId) ?? [], schedule)) {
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

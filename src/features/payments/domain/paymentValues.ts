import type { CalendarDate, Month } from '../../../shared/domain/calendar';
import { formatRupees, parseValidAmount, sumAmounts } from '../../../shared/domain/money';
import { trimToNull } from '../../../shared/domain/text';
import type {
  Due,
  PaymentDetail,
  PaymentMethod,
} from '../../../shared/infrastructure/api/generated';

export interface PaymentValues {
  month: Month;
  amount: string;
  method: PaymentMethod;
  paidOn: CalendarDate;
  reference: string;
  allowDuplicateRef?: boolean;
}

type PaymentFields = Pick<PaymentDetail, 'month' | 'amount' | 'method' | 'paidOn' | 'ref'>;

export function buildPaymentValues({
  month,
  amount,
  method,
  paidOn,
  ref,
}: PaymentFields): PaymentValues {
  return {
    month,
    method,
    paidOn,
    amount: amount > 0 ? formatRupees(amount) : '',
    reference: ref ?? '',
  };
}

export function buildPaymentBody({ amount, reference, ...values }: PaymentValues): PaymentFields {
  return { ...values, amount: parseValidAmount(amount), ref: trimToNull(reference) };
}

export function sumDuesThroughMonth(unpaidDues: Due[], month: Month): number {
  return sumAmounts(unpaidDues, due => (due.month <= month ? due.remainingAmount : 0));
}

export function isLateFeeOfMonth(due: Due, month: Month): boolean {
  return due.kind === 'late_fee' && due.month === month;
}

import { getCalendarMonth } from '../../common/calendar.ts';
import { BadRequestError, ConflictError } from '../../common/errors.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { assertBookDate } from '../finances/assert-book-date.ts';
import { findPaymentByRef } from './queries.ts';
import type { Payment } from './schemas.ts';

export function assertPaymentPeriod(
  context: WriteContext,
  { month, paidOn }: Pick<Payment, 'month' | 'paidOn'>,
): void {
  const { startMonth } = context.building;
  const currentMonth = getCalendarMonth(context.now);
  if (month < startMonth || month > currentMonth) {
    throw new BadRequestError(
      'month_out_of_range',
      `month ${month} is outside the range ${startMonth} to ${currentMonth}`,
    );
  }
  assertBookDate(context, 'paidOn', paidOn);
}

export async function assertUnusedRef(
  { transaction, building }: WriteContext,
  ref: string,
): Promise<void> {
  const payment = await findPaymentByRef(transaction, building.id, ref);
  if (payment) {
    throw new ConflictError(
      'reference_duplicate',
      `ref is already on payment ${payment.id}; set allowDuplicateRef to record it again`,
      { receiptNumber: payment.receiptNumber, flatLabel: payment.flatLabel },
    );
  }
}

import { eq } from 'drizzle-orm';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { allocations, payments } from '../../database/schema/ledger.ts';
import { allocatePayments, releaseAllocations } from '../allocations/allocate-payments.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { adjustMonthlyTotals } from '../finances/adjust-monthly-totals.ts';
import { reassessLateFees } from '../late-fees/assess-late-fees.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { buildPaymentSnapshot } from './audit-snapshot.ts';
import { getEditablePayment } from './get-editable-payment.ts';
import { buildPaymentMessage } from './messages.ts';
import { getPayment } from './queries.ts';
import type { Payment, PaymentDeletion } from './schemas.ts';

/** A soft delete: the row and its receipt number stay, and the dues that it covered reopen. */
export async function deletePayment(
  context: UserWriteContext,
  paymentId: string,
  { version, reason }: PaymentDeletion,
): Promise<Payment> {
  const payment = await getEditablePayment(context, paymentId, version);

  await releaseAllocations(context, eq(allocations.paymentId, paymentId));
  await context.transaction
    .update(payments)
    .set({ deleted: true, deletionReason: reason, version: version + 1 })
    .where(eq(payments.id, paymentId));
  await allocatePayments(context, [payment.flatId]);
  await reassessLateFees(context, [payment.flatId]);

  await adjustMonthlyTotals(context, [{ date: payment.paidOn, incomeAmount: -payment.amount }]);

  const before = buildPaymentSnapshot(payment);
  const after = { ...before, deleted: true, deletionReason: reason };
  await recordAuditEntries(context, [
    { entity: 'payment', entityId: paymentId, action: 'delete', before, after },
  ]);
  await notifyFlatResidents(context, [buildPaymentMessage('deleted', payment)]);
  return getPayment(context.transaction, context.building.id, paymentId);
}

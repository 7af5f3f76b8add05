import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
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
import { assertPaymentPeriod, assertUnusedRef } from './rules.ts';
import type { Payment, PaymentChanges } from './schemas.ts';

export async function updatePayment(
  context: UserWriteContext,
  paymentId: string,
  { version, allowDuplicateRef, ...changes }: PaymentChanges,
): Promise<Payment> {
  const previous = await getEditablePayment(context, paymentId, version);
  const updated = { ...previous, ...changes };
  const before = buildPaymentSnapshot(previous);
  const after = buildPaymentSnapshot(updated);
  if (isDeepStrictEqual(before, after)) {
    return previous;
  }

  assertPaymentPeriod(context, updated);
  const isRefChanged = updated.ref?.toLowerCase() !== previous.ref?.toLowerCase();
  if (updated.ref && isRefChanged && !allowDuplicateRef) {
    await assertUnusedRef(context, updated.ref);
  }

  if (updated.amount !== previous.amount || updated.month !== previous.month) {
    await releaseAllocations(context, eq(allocations.paymentId, paymentId));
  }
  await context.transaction
    .update(payments)
    .set({ ...changes, version: version + 1 })
    .where(eq(payments.id, paymentId));
  await allocatePayments(context, [previous.flatId]);
  await reassessLateFees(context, [previous.flatId]);

  await adjustMonthlyTotals(context, [
    { date: previous.paidOn, incomeAmount: -previous.amount },
    { date: updated.paidOn, incomeAmount: updated.amount },
  ]);
  await recordAuditEntries(context, [
    { entity: 'payment', entityId: paymentId, action: 'update', before, after },
  ]);
  await notifyFlatResidents(context, [buildPaymentMessage('changed', updated)]);
  return getPayment(context.transaction, context.building.id, paymentId);
}

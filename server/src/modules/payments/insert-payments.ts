import { eq, sql } from 'drizzle-orm';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { payments } from '../../database/schema/ledger.ts';
import { getOnlyRow, insertRows } from '../../database/sql.ts';
import { allocatePayments } from '../allocations/allocate-payments.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { adjustMonthlyTotals } from '../finances/adjust-monthly-totals.ts';
import { reconcileLateFees } from '../late-fees/reconcile-late-fees.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { buildPaymentSnapshot } from './audit-snapshot.ts';
import { buildPaymentMessage } from './messages.ts';
import type { PaymentDetail } from './schemas.ts';

export type ValidatedPayment = Pick<
  PaymentDetail,
  'id' | 'flatId' | 'flatLabel' | 'month' | 'amount' | 'method' | 'paidOn' | 'ref'
> & {
  /** A resident whom the caller notifies itself. */
  exceptUserId?: string;
};

/** Returns the first of `receiptCount` consecutive numbers. A rollback releases them. */
async function reserveReceiptNumbers(
  { transaction, building }: UserWriteContext,
  receiptCount: number,
): Promise<number> {
  const { lastReceiptNumber } = getOnlyRow(
    await transaction
      .update(buildings)
      .set({ lastReceiptNumber: sql`${buildings.lastReceiptNumber} + ${receiptCount}` })
      .where(eq(buildings.id, building.id))
      .returning({ lastReceiptNumber: buildings.lastReceiptNumber }),
  );
  return lastReceiptNumber - receiptCount + 1;
}

/** Stores payments with their receipt numbers, allocations, totals, audit entries and notifications. */
export async function insertPayments(
  context: UserWriteContext,
  validatedPayments: ValidatedPayment[],
): Promise<void> {
  const firstReceiptNumber = await reserveReceiptNumbers(context, validatedPayments.length);
  const rows = validatedPayments.map((payment, index) => ({
    ...payment,
    buildingId: context.building.id,
    receiptNumber: firstReceiptNumber + index,
    createdBy: context.actorId,
    createdAt: context.now,
  }));
  const flatIds = rows.map(row => row.flatId);
  const [earliestPaidOn] = rows.map(row => row.paidOn).sort();

  await insertRows(context.transaction, payments, rows);
  await allocatePayments(context, flatIds);
  await reconcileLateFees(context, flatIds, earliestPaidOn);
  await adjustMonthlyTotals(
    context,
    rows.map(row => ({ date: row.paidOn, incomeAmount: row.amount })),
  );
  await recordAuditEntries(
    context,
    rows.map(row => ({
      entity: 'payment',
      entityId: row.id,
      action: 'create',
      before: null,
      after: buildPaymentSnapshot(row),
    })),
  );
  await notifyFlatResidents(
    context,
    rows.map(row => ({ ...buildPaymentMessage('recorded', row), exceptUserId: row.exceptUserId })),
  );
}

import { eq } from 'drizzle-orm';
import { ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { waterBills, waterShares } from '../../database/schema/water.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { voidDues } from '../dues/void-dues.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { buildWaterBillSnapshot } from './audit-snapshot.ts';
import { buildReversalMessages } from './messages.ts';
import { getWaterBill } from './queries.ts';
import type { WaterBill } from './schemas.ts';

async function voidShareDues(context: UserWriteContext, billId: string): Promise<void> {
  const { transaction } = context;
  const billFilter = eq(waterShares.billId, billId);

  const shares = await transaction
    .select({ dueId: waterShares.dueId })
    .from(waterShares)
    .where(billFilter);
  await transaction.update(waterShares).set({ dueId: null }).where(billFilter);
  await voidDues(
    context,
    shares.flatMap(share => share.dueId ?? []),
  );
}

/** The bill and its shares stay as history. Its month can be corrected and posted again. */
export async function reverseWaterBill(
  context: UserWriteContext,
  billId: string,
): Promise<WaterBill> {
  const { transaction, building } = context;
  const bill = await getWaterBill(transaction, building.id, billId);
  if (bill.reversed) {
    throw new ConflictError('water_bill_reversed', `Water bill ${billId} is already reversed`);
  }

  await transaction.update(waterBills).set({ reversed: true }).where(eq(waterBills.id, billId));
  await voidShareDues(context, billId);

  const before = buildWaterBillSnapshot(bill);
  const after = { ...before, reversed: true };
  await recordAuditEntries(context, [
    { entity: 'water_bill', entityId: billId, action: 'delete', before, after },
  ]);
  await notifyFlatResidents(context, buildReversalMessages(bill));
  return { ...bill, reversed: true };
}

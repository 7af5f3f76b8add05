import { ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { waterBills, waterShares } from '../../database/schema/water.ts';
import { getOnlyRow, insertRows } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { addDues } from '../dues/add-dues.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { buildWaterBillSnapshot } from './audit-snapshot.ts';
import { buildChargeMessages } from './messages.ts';
import { previewWaterBill } from './preview-water-bill.ts';
import { findPostedBill, getWaterBill } from './queries.ts';
import { assertPostablePreview, resolveBillingMonth } from './rules.ts';
import type { NewWaterBill, WaterBillDetail, WaterPreview } from './schemas.ts';

async function insertSharesWithDues(
  context: UserWriteContext,
  { id: billId, buildingId, billingMonth, dueDate }: typeof waterBills.$inferSelect,
  shares: WaterPreview['shares'],
): Promise<void> {
  const chargedShares = shares.filter(share => share.amount > 0);
  const dueIds = await addDues(
    context,
    chargedShares.map(({ flatId, amount }) => ({
      flatId,
      amount,
      kind: 'water',
      month: billingMonth,
      dueDate,
    })),
  );
  const dueIdsByFlatId = new Map(
    chargedShares.map((share, index) => [share.flatId, dueIds[index]]),
  );

  await insertRows(
    context.transaction,
    waterShares,
    shares.map(share => ({
      ...share,
      buildingId,
      billId,
      dueId: dueIdsByFlatId.get(share.flatId) ?? null,
    })),
  );
}

/** Recalculates the preview under the building lock, and posts it only if it is what the admin saw. */
export async function postWaterBill(
  context: UserWriteContext,
  newBill: NewWaterBill,
): Promise<WaterBillDetail> {
  const { transaction, building, actorId, now } = context;
  const { month, totalCost } = newBill;
  const billingMonth = resolveBillingMonth(newBill, now);
  if (await findPostedBill(transaction, building.id, month)) {
    throw new ConflictError('water_bill_exists', `Month ${month} already has a posted water bill`);
  }
  const preview = await previewWaterBill(transaction, context, newBill);
  assertPostablePreview(preview, newBill);

  const rows = await transaction
    .insert(waterBills)
    .values({
      buildingId: building.id,
      month,
      billingMonth,
      dueDate: preview.dueDate,
      totalCost,
      totalConsumption: preview.totalConsumption,
      flatCount: preview.shares.length,
      postedBy: actorId,
      postedAt: now,
    })
    .returning();
  const billRow = getOnlyRow(rows);
  await insertSharesWithDues(context, billRow, preview.shares);

  const bill = await getWaterBill(transaction, building.id, billRow.id);
  const after = buildWaterBillSnapshot(bill);
  await recordAuditEntries(context, [
    { entity: 'water_bill', entityId: bill.id, action: 'create', before: null, after },
  ]);
  await notifyFlatResidents(context, buildChargeMessages(bill));
  return bill;
}

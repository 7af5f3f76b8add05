import { eq } from 'drizzle-orm';
import { sumBy } from '../../common/arrays.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { equalsAny } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { revokeFlatJoinCodes } from '../join-codes/revoke-join-codes.ts';
import { describeArchiveChange, describeFlatDeletion } from './audited-changes.ts';
import { findFlatIdsWithHistory } from './flat-history.ts';
import { getFlat } from './queries.ts';
import type { Flat, RemovalResult } from './schemas.ts';

export async function archiveFlats(context: WriteContext, targets: Flat[]): Promise<void> {
  const activeFlats = targets.filter(flat => !flat.archived);
  const flatIds = activeFlats.map(flat => flat.id);

  await revokeFlatJoinCodes(context, flatIds);
  await context.transaction
    .update(flats)
    .set({ archived: true })
    .where(equalsAny(flats.id, flatIds));
  await recordAuditEntries(
    context,
    activeFlats.map(flat => describeArchiveChange(flat, true)),
  );
}

async function deleteFlat(context: WriteContext, flat: Flat): Promise<void> {
  const { transaction } = context;

  await revokeFlatJoinCodes(context, [flat.id]);
  const deletedDues = await transaction.delete(dues).where(eq(dues.flatId, flat.id)).returning();
  await transaction.delete(flats).where(eq(flats.id, flat.id));

  const dueAmount = sumBy(deletedDues, due => due.amount);
  await recordAuditEntries(context, [describeFlatDeletion(flat, dueAmount)]);
}

/** Archives a flat that has history, and deletes any other flat with its dues. */
export async function removeFlat(context: WriteContext, flatId: string): Promise<RemovalResult> {
  const flat = await getFlat(context.transaction, context.building.id, flatId);
  const flatIdsWithHistory = await findFlatIdsWithHistory(context.transaction, [flatId]);

  if (flatIdsWithHistory.has(flatId)) {
    await archiveFlats(context, [flat]);
    return { outcome: 'archived' };
  }
  await deleteFlat(context, flat);
  return { outcome: 'deleted' };
}

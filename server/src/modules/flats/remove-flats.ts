import { and, eq, isNull } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { joinCodes } from '../../database/schema/members.ts';
import { equalsAny } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { describeArchiveChange, describeFlatDeletion } from './audited-changes.ts';
import { findFlatIdsWithHistory } from './flat-history.ts';
import type { Flat, RemovalResult } from './schemas.ts';

/**
 * Archives each flat that has history, and deletes the others with their dues. The outcome is
 * `archived` when at least one flat remains.
 */
export async function removeFlats(context: WriteContext, targets: Flat[]): Promise<RemovalResult> {
  const { transaction, building } = context;
  const flatIds = targets.map(flat => flat.id);
  const idsWithHistory = await findFlatIdsWithHistory(transaction, flatIds);
  const flatsToArchive = targets.filter(flat => idsWithHistory.has(flat.id) && !flat.archived);
  const flatsToDelete = targets.filter(flat => !idsWithHistory.has(flat.id));
  const idsToDelete = flatsToDelete.map(flat => flat.id);

  await transaction
    .delete(joinCodes)
    .where(
      and(
        eq(joinCodes.buildingId, building.id),
        equalsAny(joinCodes.flatId, flatIds),
        isNull(joinCodes.usedAt),
      ),
    );
  await transaction
    .update(flats)
    .set({ archived: true })
    .where(equalsAny(flats.id, [...idsWithHistory]));
  await transaction.delete(dues).where(equalsAny(dues.flatId, idsToDelete));
  await transaction.delete(flats).where(equalsAny(flats.id, idsToDelete));

  await recordAuditEntries(context, [
    ...flatsToArchive.map(flat => describeArchiveChange(flat, true)),
    ...flatsToDelete.map(describeFlatDeletion),
  ]);
  return { outcome: idsWithHistory.size > 0 ? 'archived' : 'deleted' };
}

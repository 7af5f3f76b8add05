import { and, eq, sql } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import { allocations, dues } from '../../database/schema/ledger.ts';
import { equalsAny } from '../../database/sql.ts';
import { allocatePayments, releaseAllocations } from '../allocations/allocate-payments.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { findEarliestAffectedDate } from '../late-fees/affected-date.ts';
import { reconcileLateFees } from '../late-fees/reconcile-late-fees.ts';
import { buildDueSnapshot } from './audit-snapshot.ts';

/** Deletes the dues, which remain only in the audit log, and reallocates the money paid toward them. */
export async function voidDues(context: WriteContext, dueIds: string[]): Promise<void> {
  const { transaction, building } = context;

  const affectedDate = await findEarliestAffectedDate(context, dueIds);
  await releaseAllocations(
    context,
    sql`${eq(allocations.buildingId, building.id)} and ${equalsAny(allocations.dueId, dueIds)}`,
  );
  const voidedDues = await transaction
    .delete(dues)
    .where(and(eq(dues.buildingId, building.id), equalsAny(dues.id, dueIds)))
    .returning();
  await recordAuditEntries(
    context,
    voidedDues.map(due => ({
      entity: 'due',
      entityId: due.id,
      action: 'delete',
      before: buildDueSnapshot(due),
      after: null,
    })),
  );

  const flatIds = voidedDues.map(due => due.flatId);
  await allocatePayments(context, flatIds);
  await reconcileLateFees(context, flatIds, affectedDate);
}

import { randomUUID } from 'node:crypto';
import type { WriteContext } from '../../database/building-transaction.ts';
import { dues } from '../../database/schema/ledger.ts';
import { insertRows } from '../../database/sql.ts';
import { allocatePayments } from '../allocations/allocate-payments.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { buildDueSnapshot } from './audit-snapshot.ts';

export type NewDue = Pick<
  typeof dues.$inferInsert,
  'flatId' | 'month' | 'kind' | 'amount' | 'dueDate' | 'levyId' | 'assessedOn'
>;

/** Stores and audits dues, and allocates advances to them. Returns their ids in input order. */
export async function addDues(context: WriteContext, newDues: NewDue[]): Promise<string[]> {
  const rows = newDues.map(due => ({
    levyId: null,
    assessedOn: null,
    ...due,
    id: randomUUID(),
    buildingId: context.building.id,
    waived: false,
    createdAt: context.now,
  }));

  await insertRows(context.transaction, dues, rows);
  await allocatePayments(
    context,
    rows.map(row => row.flatId),
  );
  await recordAuditEntries(
    context,
    rows.map(row => ({
      entity: 'due',
      entityId: row.id,
      action: 'create',
      before: null,
      after: buildDueSnapshot(row),
    })),
  );
  return rows.map(row => row.id);
}

import { sql } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import { allocatePayments, trimAllocations } from '../allocations/allocate-payments.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { buildDueSnapshot } from './audit-snapshot.ts';
import type { Due } from './schemas.ts';

export interface DueChange {
  due: Pick<Due, 'id' | 'flatId' | 'month' | 'kind' | 'amount' | 'waived'>;
  amount?: number;
  waived?: boolean;
}

/** Stores and audits the changes, and reallocates released money. `changeDues` adds the late fee rule. */
export async function storeDueChanges(context: WriteContext, changes: DueChange[]): Promise<void> {
  const updates = changes
    .map(({ due, amount = due.amount, waived = due.waived }) => ({ due, amount, waived }))
    .filter(({ due, amount, waived }) => amount !== due.amount || waived !== due.waived);
  if (updates.length === 0) {
    return;
  }

  const rows = updates.map(({ due, amount, waived }) => ({ id: due.id, amount, waived }));
  await trimAllocations(
    context,
    rows.map(row => ({ dueId: row.id, maxAmount: row.waived ? 0 : row.amount })),
  );
  await context.transaction.execute(sql`
    update dues set amount = source.amount, waived = source.waived, version = version + 1
    from json_to_recordset(${JSON.stringify(rows)}) as source (id uuid, amount bigint, waived boolean)
    where dues.id = source.id
  `);
  await allocatePayments(
    context,
    updates.map(({ due }) => due.flatId),
  );

  await recordAuditEntries(
    context,
    updates.map(({ due, ...fields }) => ({
      entity: 'due',
      entityId: due.id,
      action: 'update',
      before: buildDueSnapshot(due),
      after: buildDueSnapshot({ ...due, ...fields }),
    })),
  );
}

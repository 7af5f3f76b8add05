import { randomUUID } from 'node:crypto';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { incomeEntries } from '../../database/schema/income.ts';
import { insertRows } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { adjustMonthlyTotals } from '../finances/adjust-monthly-totals.ts';
import { assertBookDate } from '../finances/assert-book-date.ts';
import { buildIncomeSnapshot } from './audit-snapshot.ts';
import type { IncomeEntry, NewIncomeEntry } from './schemas.ts';

/**
 * Stores entries with their totals and audit entries, and returns them in the order of `newEntries`.
 * Throws if any date is outside the books.
 */
export async function insertIncomeEntries(
  context: UserWriteContext,
  newEntries: NewIncomeEntry[],
): Promise<IncomeEntry[]> {
  for (const { date } of newEntries) {
    assertBookDate(context, 'date', date);
  }
  const rows = newEntries.map(({ method = null, note = null, ...fields }) => ({
    ...fields,
    id: randomUUID(),
    buildingId: context.building.id,
    method,
    note,
    deleted: false,
    version: 1,
    createdBy: context.actorId,
    createdAt: context.now,
  }));

  await insertRows(context.transaction, incomeEntries, rows);
  await adjustMonthlyTotals(
    context,
    rows.map(row => ({ date: row.date, incomeAmount: row.amount })),
  );
  await recordAuditEntries(
    context,
    rows.map(row => ({
      entity: 'income',
      entityId: row.id,
      action: 'create',
      before: null,
      after: buildIncomeSnapshot(row),
    })),
  );
  return rows;
}

import { randomUUID } from 'node:crypto';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { expenses } from '../../database/schema/expenses.ts';
import { getOnlyRow, insertRows } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { addAttachment } from '../files/set-attachment.ts';
import { adjustMonthlyTotals } from '../finances/adjust-monthly-totals.ts';
import { assertBookDate } from '../finances/assert-book-date.ts';
import { getVendorNames } from '../vendors/queries.ts';
import { buildExpenseSnapshot } from './audit-snapshot.ts';
import { resolveVendorName } from './rules.ts';
import type { Expense, NewExpense } from './schemas.ts';

/** A `fileId` must already be attached to `id` by `addAttachment`. */
export type ExpenseInsert = NewExpense & { id?: string; repeatedFromId?: string };

function buildExpense(fields: ExpenseInsert, vendorNames: Map<string, string>): Expense {
  return {
    id: fields.id ?? randomUUID(),
    category: fields.category,
    amount: fields.amount,
    date: fields.date,
    vendorId: fields.vendorId ?? null,
    vendorName: resolveVendorName(vendorNames, fields.vendorId),
    method: fields.method ?? null,
    note: fields.note ?? null,
    fileId: fields.fileId ?? null,
    repeatedFromId: fields.repeatedFromId ?? null,
    deleted: false,
    version: 1,
  };
}

/**
 * Stores expenses with their totals and audit entries, and returns them in the order of `inserts`.
 * Throws if any date is outside the books or any vendor is not in the building.
 */
export async function insertExpenses(
  context: UserWriteContext,
  inserts: ExpenseInsert[],
): Promise<Expense[]> {
  const { transaction, building, actorId, now } = context;
  for (const { date } of inserts) {
    assertBookDate(context, 'date', date);
  }
  const vendorNames = await getVendorNames(transaction, building.id, inserts);
  const rows = inserts.map(fields => ({
    ...buildExpense(fields, vendorNames),
    buildingId: building.id,
    createdBy: actorId,
    createdAt: now,
  }));

  await insertRows(transaction, expenses, rows);
  await adjustMonthlyTotals(
    context,
    rows.map(row => ({ date: row.date, expenseAmount: row.amount })),
  );
  await recordAuditEntries(
    context,
    rows.map(row => ({
      entity: 'expense',
      entityId: row.id,
      action: 'create',
      before: null,
      after: buildExpenseSnapshot(row),
    })),
  );
  return rows;
}

export async function createExpense(
  context: UserWriteContext,
  fields: NewExpense,
): Promise<Expense> {
  const id = randomUUID();
  if (fields.fileId) {
    await addAttachment(context, { ownerType: 'expense', ownerId: id }, fields.fileId);
  }
  return getOnlyRow(await insertExpenses(context, [{ ...fields, id }]));
}

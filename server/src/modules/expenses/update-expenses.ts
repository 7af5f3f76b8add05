import { sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { addAttachment } from '../files/set-attachment.ts';
import { adjustMonthlyTotals } from '../finances/adjust-monthly-totals.ts';
import { assertBookDate } from '../finances/assert-book-date.ts';
import { getVendorNames } from '../vendors/queries.ts';
import { buildExpenseSnapshot } from './audit-snapshot.ts';
import { getExpense, getExpensesById } from './queries.ts';
import { assertExpenseEditable, resolveVendorName } from './rules.ts';
import type { Expense, ExpenseChanges } from './schemas.ts';

/** An undefined field keeps its value. Without `version`, the current version is changed. */
export type ExpenseUpdate = Partial<ExpenseChanges> & { id: string };

interface Revision {
  previous: Expense;
  updated: Expense;
}

/** Returns `previous` itself if the update changes nothing. */
function applyUpdate(
  previous: Expense,
  update: ExpenseUpdate,
  vendorNames: Map<string, string>,
): Expense {
  const definedEntries = Object.entries<unknown>(update).filter(([, value]) => value !== undefined);
  const updated = {
    ...previous,
    ...Object.fromEntries(definedEntries),
    version: previous.version + 1,
  };
  if (updated.vendorId !== previous.vendorId) {
    updated.vendorName = resolveVendorName(vendorNames, updated.vendorId);
  }

  const isUnchanged = isDeepStrictEqual(
    buildExpenseSnapshot(previous),
    buildExpenseSnapshot(updated),
  );
  return isUnchanged ? previous : updated;
}

async function storeRevisions(context: UserWriteContext, revisions: Revision[]): Promise<void> {
  const rows = revisions.map(revision => revision.updated);
  await context.transaction.execute(sql`
    update expenses
    set category = source.category, amount = source.amount, date = source.date,
      vendor_id = source."vendorId", method = source.method, note = source.note,
      file_id = source."fileId", version = source.version
    from json_to_recordset(${JSON.stringify(rows)}) as source (
      id uuid, category text, amount bigint, date date, "vendorId" uuid, method text, note text,
      "fileId" uuid, version integer
    )
    where expenses.id = source.id
  `);

  await adjustMonthlyTotals(
    context,
    revisions.flatMap(({ previous, updated }) => [
      { date: previous.date, expenseAmount: -previous.amount },
      { date: updated.date, expenseAmount: updated.amount },
    ]),
  );
  await recordAuditEntries(
    context,
    revisions.map(({ previous, updated }) => ({
      entity: 'expense',
      entityId: previous.id,
      action: 'update',
      before: buildExpenseSnapshot(previous),
      after: buildExpenseSnapshot(updated),
    })),
  );
}

/**
 * Changes expenses with their totals and audit entries, and returns them in the order of `updates`,
 * whose ids must be distinct. Throws if any expense is deleted or any change is invalid.
 */
export async function updateExpenses(
  context: UserWriteContext,
  updates: ExpenseUpdate[],
): Promise<Expense[]> {
  const { transaction, building } = context;
  const expenseIds = updates.map(update => update.id);
  const expensesById = await getExpensesById(transaction, building.id, expenseIds);
  const vendorNames = await getVendorNames(transaction, building.id, updates);

  const revisions = updates.map(update => {
    const previous = expensesById.get(update.id);
    if (!previous) {
      throw new NotFoundError('Expense', update.id);
    }
    assertExpenseEditable(previous, update.version ?? previous.version);
    assertBookDate(context, 'date', update.date ?? previous.date);
    return { previous, updated: applyUpdate(previous, update, vendorNames) };
  });

  await storeRevisions(
    context,
    revisions.filter(({ previous, updated }) => updated !== previous),
  );
  return revisions.map(revision => revision.updated);
}

/** A replaced or removed bill stays attached, so that the expense's history can open it. */
export async function updateExpense(
  context: UserWriteContext,
  expenseId: string,
  changes: ExpenseChanges,
): Promise<Expense> {
  const { id } = await getExpense(context.transaction, context.building.id, expenseId);
  if (changes.fileId) {
    await addAttachment(context, { ownerType: 'expense', ownerId: id }, changes.fileId);
  }
  return getOnlyRow(await updateExpenses(context, [{ ...changes, id }]));
}

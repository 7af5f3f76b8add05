import { eq } from 'drizzle-orm';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { expenses } from '../../database/schema/expenses.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { adjustMonthlyTotals } from '../finances/adjust-monthly-totals.ts';
import { buildExpenseSnapshot } from './audit-snapshot.ts';
import { getExpense } from './queries.ts';
import { assertExpenseEditable } from './rules.ts';
import type { Expense } from './schemas.ts';

/** A soft delete: the row and its bill stay, for admins only. */
export async function deleteExpense(
  context: UserWriteContext,
  expenseId: string,
  version: number,
): Promise<Expense> {
  const expense = await getExpense(context.transaction, context.building.id, expenseId);
  assertExpenseEditable(expense, version);

  const changes = { deleted: true, version: version + 1 };
  await context.transaction.update(expenses).set(changes).where(eq(expenses.id, expenseId));
  await adjustMonthlyTotals(context, [{ date: expense.date, expenseAmount: -expense.amount }]);

  const before = buildExpenseSnapshot(expense);
  const after = { ...before, deleted: true };
  await recordAuditEntries(context, [
    { entity: 'expense', entityId: expenseId, action: 'delete', before, after },
  ]);
  return { ...expense, ...changes };
}

import type { QueryExecutor } from '../../database/connection.ts';
import type { Member } from '../members/access.ts';
import { getExpense } from './queries.ts';
import type { Expense } from './schemas.ts';

export function isExpenseVisible({ role }: Member, expense: Expense): boolean {
  return role === 'admin' || (role === 'resident' && !expense.deleted);
}

/** A bill that was replaced or removed is readable by admins only. */
export async function canReadBill(
  executor: QueryExecutor,
  member: Member,
  expenseId: string,
  fileId: string,
): Promise<boolean> {
  const expense = await getExpense(executor, member.buildingId, expenseId);
  return expense.fileId === fileId ? isExpenseVisible(member, expense) : member.role === 'admin';
}

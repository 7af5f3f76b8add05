import type { QueryExecutor } from '../../database/connection.ts';
import type { Member } from '../members/access.ts';
import { getExpense } from './queries.ts';
import type { Expense } from './schemas.ts';

export function isExpenseVisible({ role }: Member, expense: Expense): boolean {
  return role === 'admin' || (role === 'resident' && !expense.deleted);
}

export async function canReadExpense(
  executor: QueryExecutor,
  member: Member,
  expenseId: string,
): Promise<boolean> {
  return isExpenseVisible(member, await getExpense(executor, member.buildingId, expenseId));
}

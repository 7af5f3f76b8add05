import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { requests } from '../../database/schema/requests.ts';
import type { Member } from '../members/access.ts';
import { buildRequestAccessFilter } from '../requests/access.ts';
import type { ExpenseDetail } from './schemas.ts';

/** Returns the request whose cost is the expense, unless `member` may not read that request. */
export async function findLinkedRequest(
  executor: QueryExecutor,
  member: Member,
  expenseId: string,
): Promise<ExpenseDetail['request']> {
  const [request] = await executor
    .select({ id: requests.id, title: requests.title, source: requests.source })
    .from(requests)
    .where(and(eq(requests.expenseId, expenseId), buildRequestAccessFilter(member)));
  return request ?? null;
}

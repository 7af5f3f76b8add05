import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { payments } from '../../database/schema/ledger.ts';
import {
  equalsAny,
  memoizeQuery,
  UNNAMED_STATEMENT,
  type PreparableQuery,
} from '../../database/sql.ts';
import type { OpenItem } from './calculate-allocations.ts';

function selectUnallocatedPayments(
  executor: QueryExecutor,
  buildingId: string | Placeholder,
  filter?: SQL,
): PreparableQuery<OpenItem> {
  return executor
    .select({
      id: payments.id,
      flatId: payments.flatId,
      month: payments.month,
      remainingAmount: payments.advanceAmount,
    })
    .from(payments)
    .where(and(eq(payments.buildingId, buildingId), filter, sql`${payments.advanceAmount} > 0`))
    .orderBy(payments.paidOn, payments.sequence);
}

const getFlatAdvancesQuery = memoizeQuery(executor => {
  const filter = equalsAny(payments.flatId, sql.placeholder('flatIds'));
  return selectUnallocatedPayments(executor, sql.placeholder('buildingId'), filter).prepare(
    UNNAMED_STATEMENT,
  );
});

/** Returns the payments that hold an advance, oldest first. Without `flatIds`, for every flat. */
export function listUnallocatedPayments(
  executor: QueryExecutor,
  buildingId: string,
  flatIds?: string[],
): Promise<OpenItem[]> {
  return flatIds
    ? getFlatAdvancesQuery(executor).execute({ buildingId, flatIds })
    : selectUnallocatedPayments(executor, buildingId);
}

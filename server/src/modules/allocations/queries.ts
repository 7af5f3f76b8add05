import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { payments } from '../../database/schema/ledger.ts';
import { equalsAny } from '../../database/sql.ts';
import type { OpenItem } from './calculate-allocations.ts';

/** Returns the payments that hold an advance, oldest first. Without `flatIds`, for every flat. */
export function listUnallocatedPayments(
  executor: QueryExecutor,
  buildingId: string,
  flatIds?: string[],
): Promise<OpenItem[]> {
  return executor
    .select({
      id: payments.id,
      flatId: payments.flatId,
      month: payments.month,
      remainingAmount: payments.advanceAmount,
    })
    .from(payments)
    .where(
      and(
        eq(payments.buildingId, buildingId),
        flatIds && equalsAny(payments.flatId, flatIds),
        sql`${payments.advanceAmount} > 0`,
      ),
    )
    .orderBy(payments.paidOn, payments.sequence);
}

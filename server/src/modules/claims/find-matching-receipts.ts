import { and, between, desc, eq, not, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { claims } from '../../database/schema/claims.ts';
import { payments } from '../../database/schema/ledger.ts';
import { pendingClaimFilter } from './queries.ts';

const MAX_DATE_DIFFERENCE_DAYS = 3;

/** By pending claim id, the receipt number of a payment with the same flat and amount and a close date. */
export async function findMatchingReceipts(
  executor: QueryExecutor,
  buildingId: string,
): Promise<Map<string, number | null>> {
  const maxDifference = sql`${MAX_DATE_DIFFERENCE_DAYS}::integer`;
  const matchingPayment = executor
    .select({ receiptNumber: payments.receiptNumber })
    .from(payments)
    .where(
      and(
        eq(payments.flatId, claims.flatId),
        eq(payments.amount, claims.amount),
        between(
          payments.paidOn,
          sql`${claims.paidOn} - ${maxDifference}`,
          sql`${claims.paidOn} + ${maxDifference}`,
        ),
        not(payments.deleted),
      ),
    )
    .orderBy(desc(payments.sequence))
    .limit(1)
    .as('matching_payment');

  const rows = await executor
    .select({ id: claims.id, receiptNumber: matchingPayment.receiptNumber })
    .from(claims)
    .crossJoinLateral(matchingPayment)
    .where(and(eq(claims.buildingId, buildingId), pendingClaimFilter));
  return new Map(rows.map(row => [row.id, row.receiptNumber]));
}

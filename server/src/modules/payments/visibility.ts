import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';

/**
 * The payments that a resident whose history starts at `historyStart` may read: those entered and
 * dated since then, and those that confirm a claim made since then. The query must include `payments`.
 */
export function buildVisiblePaymentFilter(historyStart: Instant | SQLWrapper): SQL {
  const start = sql`${historyStart}::timestamptz`;
  return sql`(payments.created_at >= ${start} and (
    payments.paid_on >= (${start} at time zone 'Asia/Kolkata')::date or exists (
      select from claims
      where claims.flat_id = payments.flat_id and claims.resolved_at >= ${start}
        and claims.payment_id = payments.id and claims.created_at >= ${start}
    )
  ))`;
}

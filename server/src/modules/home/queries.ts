import { and, desc, eq, gte, or, sql } from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { claims } from '../../database/schema/claims.ts';
import { payments } from '../../database/schema/ledger.ts';
import { equalsAny, memoizeQuery, UNNAMED_STATEMENT } from '../../database/sql.ts';
import { pendingClaimFilter, selectNewestClaims } from '../claims/queries.ts';
import type { Claim } from '../claims/schemas.ts';
import { listFlats } from '../flats/queries.ts';
import type { Flat } from '../flats/schemas.ts';
import { getFlatHistoryStart, type Member } from '../members/access.ts';
import { buildVisiblePaymentFilter } from '../payments/visibility.ts';

export type PaymentRow = typeof payments.$inferSelect;

const RECENT_PAYMENTS_PER_FLAT = 2;

const getFlatsQuery = memoizeQuery(executor => {
  const filter = equalsAny(flats.id, sql.placeholder('flatIds'));
  return listFlats(executor, sql.placeholder('buildingId'), filter).prepare(UNNAMED_STATEMENT);
});

export function listMemberFlats(
  executor: QueryExecutor,
  buildingId: string,
  flatIds: string[],
): Promise<Flat[]> {
  return getFlatsQuery(executor).execute({ buildingId, flatIds });
}

const getRecentPaymentsQuery = memoizeQuery(executor => {
  const recentIds = sql`
    select recent.id
    from unnest(${sql.placeholder('flatIds')}::uuid[], ${sql.placeholder('historyStarts')}::timestamptz[])
      as flat (id, history_start)
    cross join lateral (
      select id from ${payments}
      where flat_id = flat.id and ${buildVisiblePaymentFilter(sql`flat.history_start`)}
      order by sequence desc
      limit ${RECENT_PAYMENTS_PER_FLAT}
    ) as recent`;

  return executor
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.buildingId, sql.placeholder('buildingId')),
        sql`${payments.id} in (${recentIds})`,
      ),
    )
    .orderBy(desc(payments.sequence))
    .prepare(UNNAMED_STATEMENT);
});

/** The newest payments of each flat that `member` may read, newest first. */
export function listRecentPayments(
  executor: QueryExecutor,
  member: Member,
  flatIds: string[],
): Promise<PaymentRow[]> {
  const { buildingId } = member;
  const historyStarts = flatIds.map(flatId => getFlatHistoryStart(member, flatId));
  return getRecentPaymentsQuery(executor).execute({ buildingId, flatIds, historyStarts });
}

const getRecentClaimsQuery = memoizeQuery(executor => {
  const buildingId = sql.placeholder('buildingId');
  const filter = and(
    equalsAny(claims.flatId, sql.placeholder('flatIds')),
    or(pendingClaimFilter, gte(claims.resolvedAt, sql.placeholder('resolvedSince'))),
  );
  return selectNewestClaims(executor, { buildingId, filter }).prepare(UNNAMED_STATEMENT);
});

/** The claims that `member` may read and that are pending or were resolved after `resolvedSince`. */
export async function listRecentClaims(
  executor: QueryExecutor,
  member: Member,
  { flatIds, resolvedSince }: { flatIds: string[]; resolvedSince: Instant },
): Promise<Claim[]> {
  const { buildingId } = member;
  const rows = await getRecentClaimsQuery(executor).execute({ buildingId, flatIds, resolvedSince });
  return rows.filter(claim => claim.createdAt >= getFlatHistoryStart(member, claim.flatId));
}

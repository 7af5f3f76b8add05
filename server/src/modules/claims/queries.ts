import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  lt,
  not,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import { LIMITS } from '../../common/limits.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { claims } from '../../database/schema/claims.ts';
import { payments } from '../../database/schema/ledger.ts';
import { users } from '../../database/schema/users.ts';
import {
  equalsAny,
  getOnlyRow,
  memoizeQuery,
  sumPaise,
  type PreparableQuery,
} from '../../database/sql.ts';
import { flatLabel } from '../flats/queries.ts';
import type { Claim, ClaimsQuery, PendingClaimSummary } from './schemas.ts';

/** A literal, not a parameter, so that prepared statements can use `claims_pending_index`. */
export const pendingClaimFilter = sql`${claims.state} = 'pending'`;

const STATE_FILTERS = { pending: pendingClaimFilter, resolved: not(pendingClaimFilter) };

export function selectNewestClaims(
  executor: QueryExecutor,
  {
    buildingId,
    filter,
    limit = LIMITS.maxBulkItems,
  }: { buildingId: string | Placeholder; filter?: SQL; limit?: number },
): PreparableQuery<Claim & { sequence: number }> {
  return executor
    .select({ ...getTableColumns(claims), flatLabel, userName: users.name })
    .from(claims)
    .innerJoin(users, eq(users.id, claims.userId))
    .innerJoin(flats, eq(flats.id, claims.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(claims.buildingId, buildingId), filter))
    .orderBy(desc(claims.sequence))
    .limit(limit);
}

export async function listClaims(
  executor: QueryExecutor,
  { buildingId, flatId, state, cursor, limit }: ClaimsQuery,
  historyStart?: Instant,
): Promise<Page<Claim>> {
  const filter = and(
    state && STATE_FILTERS[state],
    flatId ? eq(claims.flatId, flatId) : undefined,
    historyStart ? gte(claims.createdAt, historyStart) : undefined,
    cursor ? lt(claims.sequence, cursor) : undefined,
  );
  const rows = await selectNewestClaims(executor, { buildingId, filter, limit: limit + 1 });
  return buildPage(rows, limit, claim => claim.sequence);
}

export async function findClaimsById(
  executor: QueryExecutor,
  buildingId: string,
  claimIds: string[],
): Promise<Map<string, Claim>> {
  const filter = equalsAny(claims.id, claimIds);
  const rows = await selectNewestClaims(executor, { buildingId, filter });
  return new Map(rows.map(claim => [claim.id, claim]));
}

export async function getClaim(
  executor: QueryExecutor,
  buildingId: string,
  claimId: string,
): Promise<Claim> {
  const claim = (await findClaimsById(executor, buildingId, [claimId])).get(claimId);
  if (!claim) {
    throw new NotFoundError('Claim', claimId);
  }
  return claim;
}

/** The pending claims whose ref is on a payment of the same flat that is not deleted. */
export async function findClaimIdsWithRecordedRef(
  executor: QueryExecutor,
  buildingId: string,
): Promise<Set<string>> {
  // Lateral, because for a large building a plain join is planned as a scan of all payments.
  const recordedPayment = executor
    .select({ id: payments.id })
    .from(payments)
    .where(
      and(
        eq(payments.buildingId, claims.buildingId),
        eq(payments.flatId, claims.flatId),
        sql`lower(${payments.ref}) = lower(${claims.ref})`,
        not(payments.deleted),
      ),
    )
    .limit(1)
    .as('recorded_payment');

  const rows = await executor
    .select({ id: claims.id })
    .from(claims)
    .crossJoinLateral(recordedPayment)
    .where(and(eq(claims.buildingId, buildingId), pendingClaimFilter));
  return new Set(rows.map(row => row.id));
}

const getPendingSummaryQuery = memoizeQuery(executor =>
  executor
    .select({ claimCount: count(), amount: sumPaise(claims.amount) })
    .from(claims)
    .where(and(eq(claims.buildingId, sql.placeholder('buildingId')), pendingClaimFilter))
    .prepare('get_pending_claim_summary'),
);

export async function getPendingClaimSummary(
  executor: QueryExecutor,
  buildingId: string,
): Promise<PendingClaimSummary> {
  return getOnlyRow(await getPendingSummaryQuery(executor).execute({ buildingId }));
}

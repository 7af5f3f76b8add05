import { and, desc, eq, lt, not } from 'drizzle-orm';
import { getCalendarDate } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { claims } from '../../database/schema/claims.ts';
import { payments } from '../../database/schema/ledger.ts';
import { findFlatIdsWithCancellableLateFee } from '../late-fees/queries.ts';
import { findMatchingReceipts } from './find-matching-receipts.ts';
import { findFlatIdsWithPossibleDuplicates } from './find-possible-duplicates.ts';
import { findClaimIdsWithRecordedRef, pendingClaimFilter, selectNewestClaims } from './queries.ts';
import type { Claim, PendingClaim } from './schemas.ts';

async function findClaimIdsPaidSince(
  executor: QueryExecutor,
  buildingId: string,
): Promise<Set<string>> {
  const latestPaymentInstant = executor
    .select({ createdAt: payments.createdAt })
    .from(payments)
    .where(and(eq(payments.flatId, claims.flatId), not(payments.deleted)))
    .orderBy(desc(payments.sequence))
    .limit(1);

  const rows = await executor
    .select({ id: claims.id })
    .from(claims)
    .where(
      and(
        eq(claims.buildingId, buildingId),
        pendingClaimFilter,
        lt(claims.createdAt, latestPaymentInstant),
      ),
    );
  return new Set(rows.map(row => row.id));
}

function isBackdated(claim: Claim): boolean {
  return claim.paidOn < getCalendarDate(claim.createdAt);
}

/** Newest first, and at most as many as one bulk call accepts. */
export async function listPendingClaims(
  executor: QueryExecutor,
  buildingId: string,
): Promise<PendingClaim[]> {
  const [pendingClaims, idsPaidSince, idsWithRecordedRef, matchingReceipts] = await Promise.all([
    selectNewestClaims(executor, { buildingId, filter: pendingClaimFilter }),
    findClaimIdsPaidSince(executor, buildingId),
    findClaimIdsWithRecordedRef(executor, buildingId),
    findMatchingReceipts(executor, buildingId),
  ]);
  const [lateFeeFlatIds, duplicateFlatIds] = await Promise.all([
    findFlatIdsWithCancellableLateFee(executor, buildingId, pendingClaims),
    findFlatIdsWithPossibleDuplicates(executor, buildingId, pendingClaims),
  ]);

  return pendingClaims.map(claim => ({
    ...claim,
    isPaidSince: idsPaidSince.has(claim.id),
    isRefRecorded: idsWithRecordedRef.has(claim.id),
    matchingReceiptNumber: matchingReceipts.get(claim.id) ?? null,
    isPossibleDuplicate: duplicateFlatIds.has(claim.flatId),
    canCancelLateFee: isBackdated(claim) && lateFeeFlatIds.has(claim.flatId),
  }));
}

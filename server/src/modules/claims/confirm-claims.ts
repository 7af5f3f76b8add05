import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { claims } from '../../database/schema/claims.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { insertPayments, type ValidatedPayment } from '../payments/insert-payments.ts';
import { buildStateFailure } from './build-failure.ts';
import { buildConfirmationMessage } from './messages.ts';
import { findClaimIdsWithRecordedRef, findClaimsById } from './queries.ts';
import type { Claim, ClaimResult } from './schemas.ts';

type ConfirmedClaim = Claim & { paymentId: string };

function buildPayment(claim: ConfirmedClaim): ValidatedPayment {
  const { paymentId, userId, flatId, flatLabel, month, amount, paidOn, ref } = claim;
  return {
    id: paymentId,
    flatId,
    flatLabel,
    month,
    amount,
    method: 'upi',
    paidOn,
    ref,
    exceptUserId: userId,
  };
}

async function storeConfirmations(
  context: UserWriteContext,
  confirmedClaims: ConfirmedClaim[],
): Promise<void> {
  const claimIds = sql.param(confirmedClaims.map(claim => claim.id));
  const paymentIds = sql.param(confirmedClaims.map(claim => claim.paymentId));

  await insertPayments(context, confirmedClaims.map(buildPayment));
  await context.transaction
    .update(claims)
    .set({
      state: 'confirmed',
      paymentId: sql`source.payment_id`,
      resolvedBy: context.actorId,
      resolvedAt: context.now,
    })
    .from(sql`unnest(${claimIds}::uuid[], ${paymentIds}::uuid[]) as source (claim_id, payment_id)`)
    .where(sql`${claims.id} = source.claim_id`);
  await notifyUsers(context, confirmedClaims.map(buildConfirmationMessage));
}

/** A ref counts as recorded also when an earlier claim of the same call and flat has it. */
export async function confirmClaims(
  context: UserWriteContext,
  claimIds: string[],
): Promise<ClaimResult[]> {
  const { transaction, building } = context;
  const claimsById = await findClaimsById(transaction, building.id, claimIds);
  const idsWithRecordedRef = await findClaimIdsWithRecordedRef(transaction, building.id);
  const confirmedClaims: ConfirmedClaim[] = [];
  const confirmedRefKeys = new Set<string>();

  function confirmClaim(claimId: string): ClaimResult {
    const claim = claimsById.get(claimId);
    if (claim?.state !== 'pending') {
      return buildStateFailure(claimId, claim?.state);
    }
    const refKey = claim.ref ? `${claim.flatId} ${claim.ref.toLowerCase()}` : claimId;
    if (idsWithRecordedRef.has(claimId) || confirmedRefKeys.has(refKey)) {
      return { claimId, status: 'failed', errorCode: 'claim_reference_recorded' };
    }

    const paymentId = randomUUID();
    claim.state = 'confirmed';
    confirmedRefKeys.add(refKey);
    confirmedClaims.push({ ...claim, paymentId });
    return { claimId, status: 'confirmed', paymentId };
  }

  const results = claimIds.map(confirmClaim);
  await storeConfirmations(context, confirmedClaims);
  return results;
}

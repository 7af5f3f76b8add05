import type { UserWriteContext } from '../../database/building-transaction.ts';
import { claims } from '../../database/schema/claims.ts';
import { equalsAny } from '../../database/sql.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { buildStateFailure } from './build-failure.ts';
import { buildRejectionMessage } from './messages.ts';
import { findClaimsById } from './queries.ts';
import type { Claim, ClaimRejection, ClaimResult } from './schemas.ts';

export async function rejectClaims(
  context: UserWriteContext,
  { claimIds, reason = null }: ClaimRejection,
): Promise<ClaimResult[]> {
  const { transaction, building, actorId, now } = context;
  const claimsById = await findClaimsById(transaction, building.id, claimIds);

  const rejectedClaims: Claim[] = [];
  const results: ClaimResult[] = [];
  for (const claimId of claimIds) {
    const claim = claimsById.get(claimId);
    if (claim?.state === 'pending') {
      claim.state = 'rejected';
      rejectedClaims.push(claim);
      results.push({ claimId, status: 'rejected' });
    } else {
      results.push(buildStateFailure(claimId, claim?.state));
    }
  }

  const rejectedIds = rejectedClaims.map(claim => claim.id);
  await transaction
    .update(claims)
    .set({ state: 'rejected', rejectionReason: reason, resolvedBy: actorId, resolvedAt: now })
    .where(equalsAny(claims.id, rejectedIds));
  await notifyUsers(
    context,
    rejectedClaims.map(claim => buildRejectionMessage(claim, reason)),
  );
  return results;
}

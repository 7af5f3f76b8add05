import { eq } from 'drizzle-orm';
import { ConflictError, NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { claims } from '../../database/schema/claims.ts';
import { getClaim } from './queries.ts';
import type { Claim } from './schemas.ts';

/** Only the author can withdraw a claim. */
export async function withdrawClaim(
  { transaction, building, actorId, now }: UserWriteContext,
  claimId: string,
): Promise<Claim> {
  const claim = await getClaim(transaction, building.id, claimId);
  if (claim.userId !== actorId) {
    throw new NotFoundError('Claim', claimId);
  }
  if (claim.state !== 'pending') {
    throw new ConflictError(
      `claim_${claim.state}`,
      `Claim ${claimId} has state ${claim.state}, expected pending`,
    );
  }

  const changes = { state: 'withdrawn', resolvedBy: actorId, resolvedAt: now } as const;
  await transaction.update(claims).set(changes).where(eq(claims.id, claimId));
  return { ...claim, ...changes };
}

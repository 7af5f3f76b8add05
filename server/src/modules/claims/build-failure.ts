import type { Claim, ClaimResult } from './schemas.ts';

/** The result of a claim that cannot be resolved. `state` is undefined when it does not exist. */
export function buildStateFailure(
  claimId: string,
  state: Exclude<Claim['state'], 'pending'> | undefined,
): ClaimResult {
  return { claimId, status: 'failed', errorCode: state ? `claim_${state}` : 'not_found' };
}

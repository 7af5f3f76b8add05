import type { PendingClaim } from '../../../shared/infrastructure/api/generated';

type ClaimWarning =
  | 'isRefRecorded'
  | 'hasMatchingReceipt'
  | 'isPaidSince'
  | 'isPossibleDuplicate'
  | 'canCancelLateFee';

/** The most specific sign that the claimed money is already in the books. */
function findRecordedWarning(claim: PendingClaim): ClaimWarning | undefined {
  if (claim.isRefRecorded) {
    return 'isRefRecorded';
  }
  if (claim.matchingReceiptNumber) {
    return 'hasMatchingReceipt';
  }
  return claim.isPaidSince ? 'isPaidSince' : undefined;
}

export function listWarnings(claim: PendingClaim): ClaimWarning[] {
  const otherWarnings = (['isPossibleDuplicate', 'canCancelLateFee'] as const).filter(
    field => claim[field],
  );
  const recordedWarning = findRecordedWarning(claim);
  return recordedWarning ? [recordedWarning, ...otherWarnings] : otherWarnings;
}

/** The claims whose confirmation could record money twice. The server refuses a recorded ref itself. */
export function listDoubtfulClaims(selectedClaims: PendingClaim[]): PendingClaim[] {
  return selectedClaims.filter(claim => {
    const isRepeatedInSelection =
      claim.isPossibleDuplicate &&
      selectedClaims.some(other => other !== claim && other.flatId === claim.flatId);
    return !claim.isRefRecorded && (isRepeatedInSelection || findRecordedWarning(claim));
  });
}

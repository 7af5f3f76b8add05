import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import type { Claim, ClaimResult } from '../../../shared/infrastructure/api/generated';

export interface ClaimResultRow extends Pick<ClaimResult, 'errorCode'> {
  id: string;
  title: string;
  subtitle: string;
}

/** `results` is in the order of `claims`. */
export function buildResultRows(claims: Claim[], results: ClaimResult[]): ClaimResultRow[] {
  return claims.map((claim, index) => ({
    id: claim.id,
    title: claim.flatLabel,
    subtitle: joinDetails(claim.userName, formatAmount(claim.amount)),
    errorCode: results[index]?.errorCode,
  }));
}

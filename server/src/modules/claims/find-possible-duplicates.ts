import { groupBy, sumBy } from '../../common/arrays.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { listUnpaidDues } from '../dues/queries.ts';
import type { Claim } from './schemas.ts';

function hasRepeatedRef(flatClaims: Claim[]): boolean {
  const refs = flatClaims.flatMap(claim => claim.ref?.toLowerCase() ?? []);
  return new Set(refs).size < refs.length;
}

/** Finds flats with several pending claims that repeat a ref or together exceed the unpaid dues. */
export async function findFlatIdsWithPossibleDuplicates(
  executor: QueryExecutor,
  buildingId: string,
  pendingClaims: Claim[],
): Promise<Set<string>> {
  const claimGroups = [...groupBy(pendingClaims, claim => claim.flatId)].filter(
    ([, flatClaims]) => flatClaims.length > 1,
  );
  const flatIds = claimGroups.map(([flatId]) => flatId);
  const unpaidDues = await listUnpaidDues(executor, buildingId, flatIds);
  const duesByFlatId = groupBy(unpaidDues, due => due.flatId);

  const duplicateGroups = claimGroups.filter(([flatId, flatClaims]) => {
    const unpaidAmount = sumBy(duesByFlatId.get(flatId) ?? [], due => due.remainingAmount);
    return sumBy(flatClaims, claim => claim.amount) > unpaidAmount || hasRepeatedRef(flatClaims);
  });
  return new Set(duplicateGroups.map(([flatId]) => flatId));
}

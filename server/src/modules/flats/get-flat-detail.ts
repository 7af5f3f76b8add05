import type { Instant } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { findOwnerCode, hasListedOwnerJoined } from '../join-codes/queries.ts';
import { findFlatIdsWithHistory } from './flat-history.ts';
import { getFlat } from './queries.ts';
import type { FlatDetail } from './schemas.ts';

export async function getFlatDetail(
  executor: QueryExecutor,
  { buildingId, flatId, now }: { buildingId: string; flatId: string; now: Instant },
): Promise<FlatDetail> {
  const flat = await getFlat(executor, buildingId, flatId);
  const [flatIdsWithHistory, hasOwnerJoined, ownerCode] = await Promise.all([
    findFlatIdsWithHistory(executor, [flatId]),
    hasListedOwnerJoined(executor, flatId),
    findOwnerCode(executor, flatId, now),
  ]);

  return { ...flat, hasHistory: flatIdsWithHistory.has(flatId), hasOwnerJoined, ownerCode };
}

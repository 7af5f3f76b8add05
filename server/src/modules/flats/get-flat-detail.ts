import type { Instant } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { findOwnerCode, hasListedOwnerJoined } from '../join-codes/queries.ts';
import { listFlatResidents } from '../members/queries.ts';
import { findFlatIdsWithHistory } from './flat-history.ts';
import { getFlat } from './queries.ts';
import type { FlatDetail } from './schemas.ts';

export async function getFlatDetail(
  executor: QueryExecutor,
  { buildingId, flatId, now }: { buildingId: string; flatId: string; now: Instant },
): Promise<FlatDetail> {
  const flat = await getFlat(executor, buildingId, flatId);
  const [flatIdsWithHistory, hasOwnerJoined, ownerCode, residents] = await Promise.all([
    findFlatIdsWithHistory(executor, [flatId]),
    hasListedOwnerJoined(executor, flatId),
    findOwnerCode(executor, flatId, now),
    listFlatResidents(executor, buildingId, [flatId]),
  ]);

  return {
    ...flat,
    hasHistory: flatIdsWithHistory.has(flatId),
    hasOwnerJoined,
    ownerCode,
    residents,
  };
}

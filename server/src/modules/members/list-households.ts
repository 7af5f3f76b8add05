import { eq, sql } from 'drizzle-orm';
import { groupBy } from '../../common/arrays.ts';
import type { Instant } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { getFlat, listFlats } from '../flats/queries.ts';
import type { Household } from '../flats/schemas.ts';
import { listInvites } from '../join-codes/queries.ts';
import { listFlatResidents } from './queries.ts';

async function findFlatIdsLeftByListedOwner(
  executor: QueryExecutor,
  buildingId: string,
  flatId?: string,
): Promise<Set<string>> {
  const { rows } = await executor.execute<{ id: string }>(sql`
    select flats.id
    from memberships as ended
    join users on users.id = ended.user_id
    join flats on flats.id = ended.flat_id and flats.owner_phone = users.phone
    where ended.building_id = ${buildingId} and ended.role = 'owner' and not ended.active
      and ${flatId ? sql`ended.flat_id = ${flatId}` : sql`true`}
      and not exists (
        select from memberships
        where flat_id = ended.flat_id and user_id = ended.user_id and role = 'owner' and active
      )
  `);
  return new Set(rows.map(row => row.id));
}

/** Omits archived flats. */
export async function listHouseholds(
  executor: QueryExecutor,
  { buildingId, now }: { buildingId: string; now: Instant },
): Promise<Household[]> {
  const [activeFlats, residents, invites, leftFlatIds] = await Promise.all([
    listFlats(executor, buildingId, eq(flats.archived, false)),
    listFlatResidents(executor, buildingId),
    listInvites(executor, { buildingId, role: 'owner', now }),
    findFlatIdsLeftByListedOwner(executor, buildingId),
  ]);
  const residentsByFlatId = groupBy(residents, resident => resident.flatId);
  const invitesByFlatId = groupBy(invites, invite => invite.flatId);

  return activeFlats.map(flat => ({
    ...flat,
    residents: residentsByFlatId.get(flat.id) ?? [],
    ownerInvites: invitesByFlatId.get(flat.id) ?? [],
    hasListedOwnerLeft: leftFlatIds.has(flat.id),
  }));
}

export async function getHousehold(
  executor: QueryExecutor,
  { buildingId, flatId, now }: { buildingId: string; flatId: string; now: Instant },
): Promise<Household> {
  const [flat, residents, ownerInvites, leftFlatIds] = await Promise.all([
    getFlat(executor, buildingId, flatId),
    listFlatResidents(executor, buildingId, [flatId]),
    listInvites(executor, { buildingId, role: 'owner', flatIds: [flatId], now }),
    findFlatIdsLeftByListedOwner(executor, buildingId, flatId),
  ]);
  return { ...flat, residents, ownerInvites, hasListedOwnerLeft: leftFlatIds.has(flatId) };
}

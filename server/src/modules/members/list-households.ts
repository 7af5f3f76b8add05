import { eq } from 'drizzle-orm';
import { groupBy } from '../../common/arrays.ts';
import type { Instant } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { getFlat, listFlats } from '../flats/queries.ts';
import type { Household } from '../flats/schemas.ts';
import { listInvites } from '../join-codes/queries.ts';
import { listFlatResidents } from './queries.ts';

/** Omits archived flats. */
export async function listHouseholds(
  executor: QueryExecutor,
  { buildingId, now }: { buildingId: string; now: Instant },
): Promise<Household[]> {
  const [activeFlats, residents, invites] = await Promise.all([
    listFlats(executor, buildingId, eq(flats.archived, false)),
    listFlatResidents(executor, buildingId),
    listInvites(executor, { buildingId, role: 'owner', now }),
  ]);
  const residentsByFlatId = groupBy(residents, resident => resident.flatId);
  const invitesByFlatId = groupBy(invites, invite => invite.flatId);

  return activeFlats.map(flat => ({
    ...flat,
    residents: residentsByFlatId.get(flat.id) ?? [],
    ownerInvites: invitesByFlatId.get(flat.id) ?? [],
  }));
}

export async function getHousehold(
  executor: QueryExecutor,
  { buildingId, flatId, now }: { buildingId: string; flatId: string; now: Instant },
): Promise<Household> {
  const [flat, residents, ownerInvites] = await Promise.all([
    getFlat(executor, buildingId, flatId),
    listFlatResidents(executor, buildingId, [flatId]),
    listInvites(executor, { buildingId, role: 'owner', flatIds: [flatId], now }),
  ]);
  return { ...flat, residents, ownerInvites };
}

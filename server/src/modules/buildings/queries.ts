import { and, eq, sql } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, buildings, flats, type BuildingRow } from '../../database/schema/buildings.ts';
import { memberships, type MembershipRole } from '../../database/schema/members.ts';
import { getOnlyRow, memoizeQuery } from '../../database/sql.ts';
import { getBuildingRole } from '../members/access.ts';
import { memberFlats } from '../members/queries.ts';
import type { Building } from './schemas.ts';

export async function listUserBuildings(
  executor: QueryExecutor,
  userId: string,
): Promise<Building[]> {
  const rows = await executor
    .select({
      id: buildings.id,
      name: buildings.name,
      startMonth: buildings.startMonth,
      roles: sql<MembershipRole[]>`array_agg(${memberships.role})`,
      flats: memberFlats,
    })
    .from(memberships)
    .innerJoin(buildings, eq(buildings.id, memberships.buildingId))
    .leftJoin(flats, eq(flats.id, memberships.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(memberships.userId, userId), memberships.active))
    .groupBy(buildings.id)
    .orderBy(buildings.name);

  return rows.map(({ roles, ...building }) => ({
    ...building,
    role: getBuildingRole(roles),
  }));
}

export async function getUserBuilding(
  executor: QueryExecutor,
  userId: string,
  buildingId: string,
): Promise<Building> {
  const building = (await listUserBuildings(executor, userId)).find(({ id }) => id === buildingId);
  if (!building) {
    throw new NotFoundError('Building', buildingId);
  }
  return building;
}

const getBuildingQuery = memoizeQuery(executor =>
  executor
    .select()
    .from(buildings)
    .where(eq(buildings.id, sql.placeholder('buildingId')))
    .prepare('get_building'),
);

export async function getBuilding(
  executor: QueryExecutor,
  buildingId: string,
): Promise<BuildingRow> {
  return getOnlyRow(await getBuildingQuery(executor).execute({ buildingId }));
}

import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { memberships, type MembershipRole } from '../../database/schema/members.ts';
import { users } from '../../database/schema/users.ts';
import { equalsAny } from '../../database/sql.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import { getBuildingRole } from './access.ts';
import type { BuildingMember, FlatResident } from './schemas.ts';

/** Not null for an active member: deleting an account ends its memberships. */
const memberPhone = sql<string>`${users.phone}`;

/** Aggregates the flats of grouped memberships. The query must join `flats` and `blocks`. */
const memberFlats = sql<BuildingMember['flats']>`coalesce(
  json_agg(
    json_build_object('id', ${flats.id}, 'label', ${flatLabel}, 'role', ${memberships.role})
    order by ${flatOrder}
  ) filter (where ${flats.id} is not null),
  '[]'
)`;

/** One item per user, by name. */
export async function listBuildingMembers(
  executor: QueryExecutor,
  buildingId: string,
): Promise<(BuildingMember & { showPhone: boolean })[]> {
  const rows = await executor
    .select({
      userId: users.id,
      name: users.name,
      phone: memberPhone,
      showPhone: users.showPhone,
      joinedAt: sql`min(${memberships.joinedAt})`.mapWith(memberships.joinedAt),
      roles: sql<MembershipRole[]>`array_agg(${memberships.role})`,
      flats: memberFlats,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(flats, eq(flats.id, memberships.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(memberships.buildingId, buildingId), memberships.active))
    .groupBy(users.id)
    .orderBy(sql`lower(${users.name})`, users.id);

  return rows.map(({ roles, ...member }) => ({ ...member, role: getBuildingRole(roles) }));
}

/** Owners before tenants, each in the order of joining. Without `flatIds`, of every flat. */
export function listFlatResidents(
  executor: QueryExecutor,
  buildingId: string,
  flatIds?: string[],
): Promise<FlatResident[]> {
  const isOtherOwner = sql`${memberships.role} = 'owner'
    and ${users.phone} is distinct from ${flats.ownerPhone}`;

  return executor
    .select({
      userId: users.id,
      name: users.name,
      phone: memberPhone,
      joinedAt: memberships.joinedAt,
      flatId: flats.id,
      role: sql<FlatResident['role']>`${memberships.role}`,
      isCoOwner: sql<boolean>`${isOtherOwner} and ${memberships.isCoOwner}`,
      isUnlistedOwner: sql<boolean>`${isOtherOwner} and not ${memberships.isCoOwner}`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(flats, eq(flats.id, memberships.flatId))
    .where(
      and(
        eq(memberships.buildingId, buildingId),
        flatIds && equalsAny(memberships.flatId, flatIds),
        memberships.active,
      ),
    )
    .orderBy(memberships.role, memberships.joinedAt, users.id);
}

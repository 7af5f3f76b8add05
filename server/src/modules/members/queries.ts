import { sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { memberships, type MembershipRole } from '../../database/schema/members.ts';
import { equalsAny } from '../../database/sql.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import { getBuildingRole } from './access.ts';
import type { BuildingMember, FlatResident } from './schemas.ts';

type MemberRow = Omit<BuildingMember, 'role'> & { showPhone: boolean; roles: MembershipRole[] };

/** Aggregates the flats of grouped memberships. The query must join `flats` and `blocks`. */
export const memberFlats = sql<BuildingMember['flats']>`coalesce(
  json_agg(
    json_build_object('id', flats.id, 'label', ${flatLabel}, 'role', memberships.role)
    order by ${flatOrder}
  ) filter (where flats.id is not null),
  '[]'
)`;

/** The lists below are raw SQL: Drizzle's row mapping takes longer than their queries. */
function formatIsoInstant(timestamp: SQL): SQL {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** One item per user, by name. */
export async function listBuildingMembers(
  executor: QueryExecutor,
  buildingId: string,
): Promise<(BuildingMember & { showPhone: boolean })[]> {
  const { rows } = await executor.execute<MemberRow>(sql`
    select
      users.id as "userId",
      users.name,
      users.phone,
      users.show_phone as "showPhone",
      ${formatIsoInstant(sql`min(memberships.joined_at)`)} as "joinedAt",
      json_agg(memberships.role) as roles,
      ${memberFlats} as flats
    from memberships
    join users on users.id = memberships.user_id
    left join flats on flats.id = memberships.flat_id and flats.building_id = ${buildingId}
    left join blocks on blocks.id = flats.block_id
    where memberships.building_id = ${buildingId} and memberships.active
    group by users.id
    order by lower(users.name), users.id
  `);

  return rows.map(({ roles, ...member }) => ({ ...member, role: getBuildingRole(roles) }));
}

/** Owners before tenants, each in the order of joining. Without `flatIds`, of every flat. */
export async function listFlatResidents(
  executor: QueryExecutor,
  buildingId: string,
  flatIds?: string[],
): Promise<FlatResident[]> {
  const flatFilter = flatIds ? equalsAny(memberships.flatId, flatIds) : sql`true`;
  const isOtherOwner = sql`memberships.role = 'owner'
    and users.phone is distinct from flats.owner_phone`;

  const { rows } = await executor.execute<FlatResident>(sql`
    select
      users.id as "userId",
      users.name,
      users.phone,
      ${formatIsoInstant(sql`memberships.joined_at`)} as "joinedAt",
      flats.id as "flatId",
      memberships.role,
      ${isOtherOwner} and memberships.is_co_owner as "isCoOwner",
      ${isOtherOwner} and not memberships.is_co_owner as "isUnlistedOwner"
    from memberships
    join users on users.id = memberships.user_id
    join flats on flats.id = memberships.flat_id and flats.building_id = ${buildingId}
    where memberships.building_id = ${buildingId} and memberships.active and ${flatFilter}
    order by memberships.role, memberships.joined_at, users.id
  `);
  return rows;
}

import { and, desc, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { joinCodes, memberships } from '../../database/schema/members.ts';
import { users } from '../../database/schema/users.ts';
import { equalsAny } from '../../database/sql.ts';
import type { Invite, JoinCode, NewJoinCode } from './schemas.ts';

interface InviteQuery {
  buildingId: string;
  role: NewJoinCode['role'];
  flatIds?: string[];
  now: Instant;
}

export function buildRedeemableFilter(now: Instant): SQL | undefined {
  return and(isNull(joinCodes.usedAt), gt(joinCodes.expiresAt, now));
}

/** Includes expired codes, so that they can be reissued to the same number. */
export function listInvites(
  executor: QueryExecutor,
  { buildingId, role, flatIds, now }: InviteQuery,
): Promise<Invite[]> {
  return executor
    .select({
      id: joinCodes.id,
      flatId: joinCodes.flatId,
      phone: sql<string>`${joinCodes.phone}`,
      code: joinCodes.code,
      expiresAt: joinCodes.expiresAt,
      isExpired: sql<boolean>`${joinCodes.expiresAt} <= ${now}`,
    })
    .from(joinCodes)
    .where(
      and(
        eq(joinCodes.buildingId, buildingId),
        eq(joinCodes.role, role),
        flatIds && equalsAny(joinCodes.flatId, flatIds),
        isNotNull(joinCodes.phone),
        isNull(joinCodes.usedAt),
      ),
    )
    .orderBy(joinCodes.phone);
}

/** Returns the redeemable code of the flat's listed owner. */
export async function findOwnerCode(
  executor: QueryExecutor,
  flatId: string,
  now: Instant,
): Promise<JoinCode | null> {
  const [ownerCode] = await executor
    .select({ code: joinCodes.code, expiresAt: joinCodes.expiresAt })
    .from(flats)
    .innerJoin(
      joinCodes,
      and(eq(joinCodes.phone, flats.ownerPhone), eq(joinCodes.flatId, flats.id)),
    )
    .where(and(eq(flats.id, flatId), eq(joinCodes.role, 'owner'), buildRedeemableFilter(now)))
    .orderBy(desc(joinCodes.expiresAt));
  return ownerCode ?? null;
}

export async function hasListedOwnerJoined(
  executor: QueryExecutor,
  flatId: string,
): Promise<boolean> {
  const rows = await executor
    .select({ id: memberships.id })
    .from(flats)
    .innerJoin(users, eq(users.phone, flats.ownerPhone))
    .innerJoin(memberships, and(eq(memberships.userId, users.id), eq(memberships.flatId, flats.id)))
    .where(and(eq(flats.id, flatId), eq(memberships.role, 'owner'), memberships.active));
  return rows.length > 0;
}

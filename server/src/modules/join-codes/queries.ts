import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { joinCodes, memberships } from '../../database/schema/members.ts';
import { users } from '../../database/schema/users.ts';
import type { JoinCode } from './schemas.ts';

export function buildRedeemableFilter(now: Instant): SQL | undefined {
  return and(isNull(joinCodes.usedAt), gt(joinCodes.expiresAt, now));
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

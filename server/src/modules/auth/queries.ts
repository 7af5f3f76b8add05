import { and, eq, exists, gt, or, sql } from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';
import { calculateSha256 } from '../../common/hash.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { joinCodes, memberships } from '../../database/schema/members.ts';
import { sessions, users } from '../../database/schema/users.ts';
import { memoizeQuery } from '../../database/sql.ts';
import type { ActiveMembership } from '../members/access.ts';

export interface SessionUser {
  id: string;
  memberships: ActiveMembership[];
}

const getSessionQuery = memoizeQuery(executor =>
  executor
    .select({ userId: sessions.userId, membership: memberships })
    .from(sessions)
    .leftJoin(memberships, and(eq(memberships.userId, sessions.userId), memberships.active))
    .where(
      and(
        eq(sessions.sessionTokenHash, sql.placeholder('tokenHash')),
        gt(sessions.sessionExpiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_session_user'),
);

export async function findSessionUser(
  executor: QueryExecutor,
  sessionToken: string,
  now: Instant,
): Promise<SessionUser | null> {
  const tokenHash = calculateSha256(sessionToken);
  const rows = await getSessionQuery(executor).execute({ tokenHash, now });
  if (!rows[0]) {
    return null;
  }
  return { id: rows[0].userId, memberships: rows.flatMap(row => row.membership ?? []) };
}

/** True for the number of a user, of an invitee, or on a flat list. */
export async function isKnownPhone(executor: QueryExecutor, phone: string): Promise<boolean> {
  const condition = or(
    exists(executor.select().from(users).where(eq(users.phone, phone))),
    exists(executor.select().from(joinCodes).where(eq(joinCodes.phone, phone))),
    exists(executor.select().from(flats).where(eq(flats.ownerPhone, phone))),
  );
  const { rowCount } = await executor.execute(sql`select where ${condition}`);
  return rowCount === 1;
}

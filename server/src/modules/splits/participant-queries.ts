import { and, eq, ne, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { memberships } from '../../database/schema/members.ts';
import { splitShares } from '../../database/schema/splits.ts';
import { users } from '../../database/schema/users.ts';
import { equalsAny } from '../../database/sql.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import type { Participant, Share } from './schemas.ts';

/** The active admins and residents, by name. `userIds` restricts the result. */
export function listEligibleParticipants(
  executor: QueryExecutor,
  buildingId: string,
  userIds?: string[],
): Promise<Participant[]> {
  return executor
    .select({
      userId: users.id,
      name: users.name,
      flatLabels: sql<string[]>`array_remove(array_agg(${flatLabel} order by ${flatOrder}), '')`,
      hasLeft: sql<boolean>`false`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(flats, eq(flats.id, memberships.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(
      and(
        eq(memberships.buildingId, buildingId),
        eq(memberships.active, true),
        ne(memberships.role, 'caretaker'),
        userIds && equalsAny(memberships.userId, userIds),
      ),
    )
    .groupBy(users.id)
    .orderBy(sql`lower(${users.name})`, users.id);
}

export function listShares(
  executor: QueryExecutor,
  splitId: string,
): Promise<Pick<Share, 'userId' | 'name' | 'amount' | 'settled'>[]> {
  const { userId, amount, settled } = splitShares;
  return executor
    .select({ userId, amount, settled, name: users.name })
    .from(splitShares)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(splitShares.splitId, splitId))
    .orderBy(splitShares.sortIndex);
}

import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';
import { visitors } from '../../database/schema/caretaker.ts';
import type { ActiveMembership, Member } from '../members/access.ts';

/** A flat's first owners lived there before they joined. Anyone else moved in when they joined. */
export function getOccupancyStart({ historyStartsAt, joinedAt }: ActiveMembership): Instant {
  return historyStartsAt ? joinedAt : new Date(0).toISOString();
}

/** Matches the visits to the member's flats while the member lived there. */
export function buildOccupantFilter(member: Member): SQL {
  const flatFilters = member.memberships.map(membership =>
    membership.flatId
      ? and(
          eq(visitors.flatId, membership.flatId),
          sql`${visitors.occupantRole} = ${membership.role}`,
          gte(visitors.at, getOccupancyStart(membership)),
        )
      : undefined,
  );
  return or(...flatFilters) ?? sql`false`;
}

import { and, eq } from 'drizzle-orm';
import { groupBy } from '../../common/arrays.ts';
import type { Instant } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { visitors } from '../../database/schema/caretaker.ts';
import { memberships } from '../../database/schema/members.ts';
import { equalsAny, insertRows } from '../../database/sql.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { getOccupancyStart } from './access.ts';
import { buildVisitorMessage } from './messages.ts';
import type { Visitor } from './schemas.ts';

type MembershipRow = typeof memberships.$inferSelect;

interface Occupants {
  occupantRole: 'owner' | 'tenant';
  occupantIds: string[];
}

function isResidentAt(membership: MembershipRow, at: Instant): boolean {
  const { active, endedAt } = membership;
  return getOccupancyStart(membership) <= at && (active || (endedAt !== null && at < endedAt));
}

/** A tenant who left after `at` is not notified, and their visitor stays hidden from the owners. */
function determineOccupants(flatMemberships: MembershipRow[], at: Instant): Occupants {
  const candidates = flatMemberships.filter(membership => isResidentAt(membership, at));
  const occupantRole = candidates.some(({ role }) => role === 'tenant') ? 'tenant' : 'owner';
  const occupants = candidates.filter(({ active, role }) => active && role === occupantRole);
  return { occupantRole, occupantIds: occupants.map(({ userId }) => userId) };
}

/** Stores the visits in order and notifies each flat's occupants. The caller validates `flatId`. */
export async function logVisitors(
  context: UserWriteContext,
  newVisitors: Omit<Visitor, 'id'>[],
): Promise<void> {
  if (newVisitors.length === 0) {
    return;
  }

  const { transaction, building, actorId } = context;
  const flatIds = newVisitors.map(visitor => visitor.flatId);
  const residents = await transaction
    .select()
    .from(memberships)
    .where(and(eq(memberships.buildingId, building.id), equalsAny(memberships.flatId, flatIds)));
  const residentsByFlatId = groupBy(residents, resident => resident.flatId);
  const visits = newVisitors.map(visitor => ({
    ...visitor,
    ...determineOccupants(residentsByFlatId.get(visitor.flatId) ?? [], visitor.at),
    buildingId: building.id,
    byUser: actorId,
  }));

  await insertRows(transaction, visitors, visits);
  await notifyUsers(
    context,
    visits.flatMap(visit =>
      visit.occupantIds.map(userId => ({ ...buildVisitorMessage(visit), userId })),
    ),
  );
}

import { and, eq, sql } from 'drizzle-orm';
import { getCalendarDate, getInstantOnDate, type Instant } from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { memberships } from '../../database/schema/members.ts';
import { users } from '../../database/schema/users.ts';
import type { ActiveMembership } from './access.ts';

export type NewMembership = Pick<ActiveMembership, 'userId' | 'role' | 'flatId'>;

type FlatTenure = Pick<ActiveMembership, 'isCoOwner' | 'historyStartsAt'>;

/** Finds the current owner's first membership, which may be under a number corrected since. */
function findOwnershipSince(
  oldestMemberships: ActiveMembership[],
  replacedAt: Instant | null,
): ActiveMembership | undefined {
  return oldestMemberships.find(
    row =>
      row.role === 'owner' && !row.isCoOwner && replacedAt !== null && row.joinedAt > replacedAt,
  );
}

/**
 * A co-owner shares the history of the listed owner. Any other owner has replaced someone if the
 * flat has `ownerReplacedAt`, or if they are unlisted and another user has joined as listed owner.
 */
export async function determineFlatTenure(
  { transaction, building, now }: WriteContext,
  { userId, role, flatId }: NewMembership,
): Promise<FlatTenure> {
  const startOfToday = getInstantOnDate(getCalendarDate(now));
  if (role !== 'owner' || flatId === null) {
    return { isCoOwner: false, historyStartsAt: role === 'tenant' ? startOfToday : null };
  }

  const [listing] = await transaction
    .select({
      userId: users.id,
      hasPhone: sql<boolean>`${flats.ownerPhone} is not null`,
      ownerReplacedAt: flats.ownerReplacedAt,
    })
    .from(flats)
    .leftJoin(users, eq(users.phone, flats.ownerPhone))
    .where(eq(flats.id, flatId));
  const flatMemberships = await transaction
    .select()
    .from(memberships)
    .where(and(eq(memberships.buildingId, building.id), eq(memberships.flatId, flatId)))
    .orderBy(memberships.joinedAt);

  const isListed = listing?.userId === userId;
  const isCoOwner = Boolean(listing?.hasPhone) && !isListed;
  const otherOwners = flatMemberships.filter(row => row.role === 'owner' && row.userId !== userId);
  const listedOwner = otherOwners.find(owner => owner.active && owner.userId === listing?.userId);
  if (listedOwner) {
    return { isCoOwner, historyStartsAt: listedOwner.historyStartsAt };
  }

  const replacedAt = listing?.ownerReplacedAt ?? null;
  const hasPredecessor = !isListed && otherOwners.some(owner => !owner.isCoOwner);
  if (replacedAt === null && !hasPredecessor) {
    return { isCoOwner, historyStartsAt: null };
  }

  const tenancy = flatMemberships.find(row => row.active && row.userId === userId);
  const ownership = isListed ? findOwnershipSince(flatMemberships, replacedAt) : undefined;
  return { isCoOwner, historyStartsAt: (tenancy ?? ownership)?.historyStartsAt ?? startOfToday };
}

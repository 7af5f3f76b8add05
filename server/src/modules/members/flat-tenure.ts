import { and, eq, sql } from 'drizzle-orm';
import { getCalendarDate, getInstantOnDate } from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { memberships } from '../../database/schema/members.ts';
import { users } from '../../database/schema/users.ts';
import type { ActiveMembership } from './access.ts';

export type NewMembership = Pick<ActiveMembership, 'userId' | 'role' | 'flatId'>;

type FlatTenure = Pick<ActiveMembership, 'isCoOwner' | 'historyStartsAt'>;

/**
 * A co-owner shares the history of the listed owner. Any other owner has replaced someone if
 * another user has ever joined as the flat's listed owner.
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
    .select({ userId: users.id, hasPhone: sql<boolean>`${flats.ownerPhone} is not null` })
    .from(flats)
    .leftJoin(users, eq(users.phone, flats.ownerPhone))
    .where(eq(flats.id, flatId));
  const flatMemberships = await transaction
    .select()
    .from(memberships)
    .where(and(eq(memberships.buildingId, building.id), eq(memberships.flatId, flatId)));

  const isCoOwner = Boolean(listing?.hasPhone) && listing?.userId !== userId;
  const otherOwners = flatMemberships.filter(row => row.role === 'owner' && row.userId !== userId);
  const listedOwner = otherOwners.find(owner => owner.active && owner.userId === listing?.userId);
  if (listedOwner) {
    return { isCoOwner, historyStartsAt: listedOwner.historyStartsAt };
  }
  if (otherOwners.every(owner => owner.isCoOwner)) {
    return { isCoOwner, historyStartsAt: null };
  }

  const tenancy = flatMemberships.find(row => row.active && row.userId === userId);
  return { isCoOwner, historyStartsAt: tenancy?.historyStartsAt ?? startOfToday };
}

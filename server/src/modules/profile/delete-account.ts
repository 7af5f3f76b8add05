import { and, eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Instant } from '../../common/calendar.ts';
import { ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import type { Transaction } from '../../database/connection.ts';
import { buildings, flats, type BuildingRow } from '../../database/schema/buildings.ts';
import { joinCodes, memberships } from '../../database/schema/members.ts';
import { notifications, pushDevices } from '../../database/schema/notifications.ts';
import { idempotencyKeys } from '../../database/schema/request-guards.ts';
import { sessions, smsChallenges, users } from '../../database/schema/users.ts';
import { revokeJoinCodes } from '../join-codes/revoke-join-codes.ts';
import { findMember, listOtherMemberRoles } from '../members/current-member.ts';
import { endBuildingAccess } from '../members/remove-member.ts';
import { resetRateLimits } from '../rate-limits/rate-limit.ts';
import { getUser } from './queries.ts';

interface Account {
  userId: string;
  phone: string;
}

/** Locks in id order, so that concurrent deletions cannot deadlock. */
function lockRelatedBuildings(
  transaction: Transaction,
  { userId, phone }: Account,
): Promise<BuildingRow[]> {
  const buildingIds = union(
    transaction
      .select({ id: memberships.buildingId })
      .from(memberships)
      .where(and(eq(memberships.userId, userId), memberships.active)),
    transaction
      .select({ id: joinCodes.buildingId })
      .from(joinCodes)
      .where(eq(joinCodes.phone, phone)),
    transaction.select({ id: flats.buildingId }).from(flats).where(eq(flats.ownerPhone, phone)),
  );
  return transaction
    .select()
    .from(buildings)
    .where(inArray(buildings.id, buildingIds))
    .orderBy(buildings.id)
    .for('no key update');
}

/** A building that loses its only member also loses its codes: nobody may join without an admin. */
async function endActorAccess(context: UserWriteContext): Promise<void> {
  const { building, actorId } = context;
  const member = await findMember(context, actorId);
  if (!member) {
    return;
  }

  const otherRoles = await listOtherMemberRoles(context, actorId);
  if (otherRoles.length === 0) {
    await revokeJoinCodes(context);
  } else if (!otherRoles.includes('admin')) {
    throw new ConflictError(
      'handover_required',
      `User ${actorId} is the last admin of building ${building.id}, which has other members`,
      { buildingName: building.name },
    );
  }
  await endBuildingAccess(context, member);
}

async function erasePersonalData(
  transaction: Transaction,
  { userId, phone }: Account,
): Promise<void> {
  // The row lock of this update waits for a concurrent refresh, whose tokens are then deleted.
  await transaction
    .update(users)
    .set({ phone: null, email: null, showPhone: false })
    .where(eq(users.id, userId));
  for (const table of [sessions, pushDevices, notifications, idempotencyKeys]) {
    await transaction.delete(table).where(eq(table.userId, userId));
  }

  await transaction.update(flats).set({ ownerPhone: null }).where(eq(flats.ownerPhone, phone));
  await transaction.delete(joinCodes).where(eq(joinCodes.phone, phone));
  await transaction.delete(smsChallenges).where(eq(smsChallenges.phone, phone));
  await resetRateLimits(transaction, phone);
  await resetRateLimits(transaction, userId);
}

/** Keeps the user's id and name, to which the books and the audit log refer. */
export async function deleteAccount(
  transaction: Transaction,
  userId: string,
  now: Instant,
): Promise<void> {
  const { phone } = await getUser(transaction, userId);
  if (phone === null) {
    return;
  }

  for (const building of await lockRelatedBuildings(transaction, { userId, phone })) {
    await endActorAccess({ transaction, building, actorId: userId, now });
  }
  await erasePersonalData(transaction, { userId, phone });
}

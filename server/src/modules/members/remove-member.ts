import { and, eq } from 'drizzle-orm';
import { ForbiddenError, NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext, WriteContext } from '../../database/building-transaction.ts';
import { notifications } from '../../database/schema/notifications.ts';
import { revokeMemberJoinCodes } from '../join-codes/revoke-join-codes.ts';
import { assertCanReadFlat, assertIsAdmin, isFlatOwner, type Member } from './access.ts';
import { deactivateMemberships } from './change-memberships.ts';
import { assertIsNotLastAdmin, getActingMember, getMember } from './current-member.ts';

/** Ends every role, unused code and notification. The caller applies the last-admin rule. */
export async function endBuildingAccess(context: WriteContext, member: Member): Promise<void> {
  const { userId, buildingId } = member;
  await deactivateMemberships(context, member.memberships);
  await revokeMemberJoinCodes(context, { userId });
  await context.transaction
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.buildingId, buildingId)));
}

export async function leaveBuilding(context: UserWriteContext): Promise<void> {
  const actor = await getActingMember(context);
  await assertIsNotLastAdmin(context, actor);
  await endBuildingAccess(context, actor);
}

export async function removeMember(context: UserWriteContext, userId: string): Promise<void> {
  assertIsAdmin(await getActingMember(context));
  const member = await getMember(context, userId);
  await assertIsNotLastAdmin(context, member);
  await endBuildingAccess(context, member);
}

/** An admin removes anyone from a flat, and an owner its tenants. Other roles stay. */
export async function removeFlatResident(
  context: UserWriteContext,
  { flatId, userId }: { flatId: string; userId: string },
): Promise<void> {
  const actor = await getActingMember(context);
  assertCanReadFlat(actor, flatId);

  const member = await getMember(context, userId);
  const membership = member.memberships.find(candidate => candidate.flatId === flatId);
  if (!membership) {
    throw new NotFoundError('Member', userId);
  }
  if (actor.role !== 'admin' && !(membership.role === 'tenant' && isFlatOwner(actor, flatId))) {
    throw new ForbiddenError(
      `User cannot remove a member with role ${membership.role} from flat ${flatId}`,
    );
  }

  if (member.memberships.length === 1) {
    await endBuildingAccess(context, member);
    return;
  }
  await deactivateMemberships(context, [membership]);
  await revokeMemberJoinCodes(context, { userId, flatId });
}

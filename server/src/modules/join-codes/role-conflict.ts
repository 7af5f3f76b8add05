import { eq } from 'drizzle-orm';
import { ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { users } from '../../database/schema/users.ts';
import { isFlatOwner, type Member } from '../members/access.ts';
import { findMember, getActingMember } from '../members/current-member.ts';
import type { Invitee } from './issue-join-codes.ts';

type RoleConflict = 'invitee_is_caretaker' | 'invitee_is_resident' | 'invitee_is_owner';

/** A caretaker has no other role in the building, and an owner is not their own tenant. */
export function findRoleConflict(member: Member, { role, flatId }: Invitee): RoleConflict | null {
  if (member.role === 'caretaker') {
    return role === 'caretaker' ? null : 'invitee_is_caretaker';
  }
  if (role === 'caretaker') {
    return 'invitee_is_resident';
  }
  const isOwnTenant = role === 'tenant' && flatId !== null && isFlatOwner(member, flatId);
  return isOwnTenant ? 'invitee_is_owner' : null;
}

/**
 * For an actor who is not an admin, checks only their own number: a refusal of any other would
 * disclose that it belongs to a member.
 */
export async function assertCodeIsRedeemable(
  context: UserWriteContext,
  invitee: Invitee & { phone: string },
): Promise<void> {
  const actor = await getActingMember(context);
  const [user] = await context.transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.phone, invitee.phone));
  if (!user || (actor.role !== 'admin' && user.id !== actor.userId)) {
    return;
  }

  const member = await findMember(context, user.id);
  const conflict = member && findRoleConflict(member, invitee);
  if (conflict) {
    throw new ConflictError(conflict, `User ${user.id} cannot join with role ${invitee.role}`);
  }
}

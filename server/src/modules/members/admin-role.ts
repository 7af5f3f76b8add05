import { ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { assertIsAdmin } from './access.ts';
import { addMembership } from './add-membership.ts';
import { changeMembershipRole, deactivateMemberships } from './change-memberships.ts';
import { assertIsNotLastAdmin, getActingMember, getMember } from './current-member.ts';

/** Changes nothing if the user is already an admin. */
export async function grantAdminRole(context: UserWriteContext, userId: string): Promise<void> {
  assertIsAdmin(await getActingMember(context));
  const member = await getMember(context, userId);
  if (member.role === 'admin') {
    return;
  }
  if (member.role === 'caretaker') {
    throw new ConflictError('member_is_caretaker', `Caretaker ${userId} cannot have another role`);
  }

  const residentMembership = member.memberships.find(({ role }) => role === 'resident');
  if (residentMembership) {
    await changeMembershipRole(context, residentMembership, 'admin');
  } else {
    await addMembership(context, { userId, role: 'admin', flatId: null });
  }
}

/** A former admin without a flat gets the role `resident`. Changes nothing for a non-admin. */
export async function revokeAdminRole(context: UserWriteContext, userId: string): Promise<void> {
  assertIsAdmin(await getActingMember(context));
  const member = await getMember(context, userId);
  const adminMembership = member.memberships.find(({ role }) => role === 'admin');
  if (!adminMembership) {
    return;
  }
  await assertIsNotLastAdmin(context, member);

  if (member.memberships.length === 1) {
    await changeMembershipRole(context, adminMembership, 'resident');
  } else {
    await deactivateMemberships(context, [adminMembership]);
  }
}

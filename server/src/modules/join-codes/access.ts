import { ForbiddenError } from '../../common/errors.ts';
import { assertIsAdmin, isFlatOwner, type Member } from '../members/access.ts';
import type { Invitee } from './issue-join-codes.ts';

/** A flat's owners manage its tenant codes. Admins manage owner and caretaker codes. */
export function assertCanInvite(member: Member, { role, flatId }: Invitee): void {
  if (role !== 'tenant') {
    assertIsAdmin(member);
  } else if (flatId === null || !isFlatOwner(member, flatId)) {
    throw new ForbiddenError(`A tenant code requires an active owner of flat ${flatId}`);
  }
}

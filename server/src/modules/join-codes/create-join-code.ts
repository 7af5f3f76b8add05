import type { UserWriteContext } from '../../database/building-transaction.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { getFlat } from '../flats/queries.ts';
import { assertFlatIsActive, updateFlat } from '../flats/update-flat.ts';
import { getActingMember } from '../members/current-member.ts';
import { assertCanInvite } from './access.ts';
import { issueJoinCodes } from './issue-join-codes.ts';
import { revokeInviteeJoinCodes } from './revoke-join-codes.ts';
import { assertCodeIsRedeemable } from './role-conflict.ts';
import type { JoinCode, NewJoinCode } from './schemas.ts';

/** Replaces the invitee's unused code. A flat without a listed number gets its invited owner's. */
export async function createJoinCode(
  context: UserWriteContext,
  { role, phone, flatId = null }: NewJoinCode,
): Promise<JoinCode> {
  const invitee = { role, phone, flatId: role === 'caretaker' ? null : flatId };
  const flat = invitee.flatId
    ? await getFlat(context.transaction, context.building.id, invitee.flatId)
    : null;
  assertCanInvite(await getActingMember(context), invitee);
  await assertCodeIsRedeemable(context, invitee);

  if (flat) {
    assertFlatIsActive(flat);
    if (role === 'owner' && !flat.ownerPhone) {
      await updateFlat(context, flat.id, { ownerPhone: phone });
    }
  }

  await revokeInviteeJoinCodes(context, invitee);
  return getOnlyRow(await issueJoinCodes(context, [invitee]));
}

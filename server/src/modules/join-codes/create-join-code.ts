import type { UserWriteContext } from '../../database/building-transaction.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { getFlat } from '../flats/queries.ts';
import { assertFlatIsActive, updateFlat } from '../flats/update-flat.ts';
import { issueJoinCodes, revokeJoinCodes } from './issue-join-codes.ts';
import type { JoinCode, NewJoinCode } from './schemas.ts';

/** Replaces the invitee's unused code. A flat without a listed number gets the invitee's. */
export async function createJoinCode(
  context: UserWriteContext,
  invitee: NewJoinCode,
): Promise<JoinCode> {
  const flat = await getFlat(context.transaction, context.building.id, invitee.flatId);
  assertFlatIsActive(flat);

  if (!flat.ownerPhone) {
    await updateFlat(context, flat.id, { ownerPhone: invitee.phone });
  }

  await revokeJoinCodes(context, invitee);
  return getOnlyRow(await issueJoinCodes(context, [invitee]));
}

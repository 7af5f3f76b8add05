import { and, eq } from 'drizzle-orm';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { joinCodes } from '../../database/schema/members.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { getUser } from '../profile/queries.ts';
import { createJoinCode } from './create-join-code.ts';
import { redeemJoinCode } from './redeem-join-code.ts';

/** Issues an owner code to the acting admin and redeems it, so the rules of both steps apply. */
export async function joinOwnFlat(context: UserWriteContext, flatId: string): Promise<void> {
  const { transaction, actorId } = context;
  const { phone } = await getUser(transaction, actorId);
  if (phone === null) {
    throw new Error(`Active member ${actorId} has no phone number`);
  }

  const { code } = await createJoinCode(context, { role: 'owner', phone, flatId });
  const { id } = getOnlyRow(
    await transaction
      .select({ id: joinCodes.id })
      .from(joinCodes)
      .where(and(eq(joinCodes.phone, phone), eq(joinCodes.code, code))),
  );
  await redeemJoinCode(context, id);
}

import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext, WriteContext } from '../../database/building-transaction.ts';
import { joinCodes } from '../../database/schema/members.ts';
import { users } from '../../database/schema/users.ts';
import { equalsAny } from '../../database/sql.ts';
import { getActingMember } from '../members/current-member.ts';
import { assertCanInvite } from './access.ts';
import type { Invitee } from './issue-join-codes.ts';

function buildUnusedFilter(buildingId: string, filter?: SQL): SQL | undefined {
  return and(eq(joinCodes.buildingId, buildingId), isNull(joinCodes.usedAt), filter);
}

/** Deletes the building's unused codes that match `filter`, or all of them without one. */
export async function revokeJoinCodes(
  { transaction, building }: WriteContext,
  filter?: SQL,
): Promise<void> {
  await transaction.delete(joinCodes).where(buildUnusedFilter(building.id, filter));
}

export async function revokeJoinCodeById(context: UserWriteContext, id: string): Promise<void> {
  const idFilter = eq(joinCodes.id, id);
  const [joinCode] = await context.transaction
    .select()
    .from(joinCodes)
    .where(buildUnusedFilter(context.building.id, idFilter));
  if (!joinCode) {
    throw new NotFoundError('Join code', id);
  }

  assertCanInvite(await getActingMember(context), joinCode);
  await revokeJoinCodes(context, idFilter);
}

export function revokeInviteeJoinCodes(
  context: WriteContext,
  { role, flatId, phone }: Invitee & { phone: string },
): Promise<void> {
  const flatFilter = flatId ? eq(joinCodes.flatId, flatId) : isNull(joinCodes.flatId);
  return revokeJoinCodes(
    context,
    and(eq(joinCodes.role, role), eq(joinCodes.phone, phone), flatFilter),
  );
}

export function revokeFlatJoinCodes(context: WriteContext, flatIds: string[]): Promise<void> {
  return revokeJoinCodes(context, equalsAny(joinCodes.flatId, flatIds));
}

/** Deletes the unused codes issued to the user, and the unused tenant codes issued by them. */
export function revokeMemberJoinCodes(
  context: WriteContext,
  { userId, flatId }: { userId: string; flatId?: string },
): Promise<void> {
  const userPhone = context.transaction
    .select({ phone: users.phone })
    .from(users)
    .where(eq(users.id, userId));
  const isIssuedToUser = inArray(joinCodes.phone, userPhone);
  const isTenantCodeByUser = and(eq(joinCodes.role, 'tenant'), eq(joinCodes.issuedBy, userId));
  const flatFilter = flatId ? eq(joinCodes.flatId, flatId) : undefined;

  return revokeJoinCodes(context, and(flatFilter, or(isIssuedToUser, isTenantCodeByUser)));
}

import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext, WriteContext } from '../../database/building-transaction.ts';
import { joinCodes } from '../../database/schema/members.ts';
import { users } from '../../database/schema/users.ts';
import { getActingMember } from '../members/current-member.ts';
import { assertCanInvite } from './access.ts';

function buildUnusedFilter(buildingId: string): SQL | undefined {
  return and(eq(joinCodes.buildingId, buildingId), isNull(joinCodes.usedAt));
}

export async function revokeJoinCodeById(context: UserWriteContext, id: string): Promise<void> {
  const { transaction, building } = context;
  const filter = and(buildUnusedFilter(building.id), eq(joinCodes.id, id));

  const [joinCode] = await transaction.select().from(joinCodes).where(filter);
  if (!joinCode) {
    throw new NotFoundError('Join code', id);
  }
  assertCanInvite(await getActingMember(context), joinCode);
  await transaction.delete(joinCodes).where(filter);
}

/** Deletes the unused codes issued to the user, and the unused tenant codes issued by them. */
export async function revokeMemberJoinCodes(
  { transaction, building }: WriteContext,
  { userId, flatId }: { userId: string; flatId?: string },
): Promise<void> {
  const userPhone = transaction
    .select({ phone: users.phone })
    .from(users)
    .where(eq(users.id, userId));
  const isIssuedToUser = inArray(joinCodes.phone, userPhone);
  const isTenantCodeByUser = and(eq(joinCodes.role, 'tenant'), eq(joinCodes.issuedBy, userId));

  await transaction
    .delete(joinCodes)
    .where(
      and(
        buildUnusedFilter(building.id),
        flatId ? eq(joinCodes.flatId, flatId) : undefined,
        or(isIssuedToUser, isTenantCodeByUser),
      ),
    );
}

export async function revokeAllJoinCodes({ transaction, building }: WriteContext): Promise<void> {
  await transaction.delete(joinCodes).where(buildUnusedFilter(building.id));
}

import { and, eq } from 'drizzle-orm';
import { SECONDS_PER_MINUTE } from '../../common/calendar.ts';
import { ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { joinCodes } from '../../database/schema/members.ts';
import { users } from '../../database/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { fillMissingOwnerNames } from '../flats/fill-missing-owner-names.ts';
import { addMembership } from '../members/add-membership.ts';
import { deactivateMemberships } from '../members/change-memberships.ts';
import { findMember } from '../members/current-member.ts';
import { getUser } from '../profile/queries.ts';
import { enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit.ts';
import { normalizeJoinCode } from './code-format.ts';
import { buildRedeemableFilter } from './queries.ts';
import { findRoleConflict } from './role-conflict.ts';

const JOIN_ATTEMPT_LIMIT: RateLimit = {
  name: 'join_attempts',
  maxRequestCount: 10,
  windowSeconds: 15 * SECONDS_PER_MINUTE,
};

/** Every refusal has this error, so that a response reveals nothing about other people's codes. */
function createInvalidCodeError(): ConflictError {
  return new ConflictError('join_code_invalid', 'Code not valid');
}

export async function redeemJoinCode(context: UserWriteContext, joinCodeId: string): Promise<void> {
  const { transaction, actorId, now } = context;

  const [joinCode] = await transaction
    .update(joinCodes)
    .set({ usedAt: now })
    .where(and(eq(joinCodes.id, joinCodeId), buildRedeemableFilter(now)))
    .returning();
  if (!joinCode) {
    throw createInvalidCodeError();
  }

  const { role, flatId } = joinCode;
  const member = await findMember(context, actorId);
  if (member && findRoleConflict(member, joinCode)) {
    throw createInvalidCodeError();
  }
  const flatMembership = member?.memberships.find(current => current.flatId === flatId);
  if (flatMembership?.role === role) {
    return;
  }

  await addMembership(context, { userId: actorId, role, flatId });
  // A user has one role per flat, so the tenancy of a new owner ends.
  if (flatMembership) {
    await deactivateMemberships(context, [flatMembership]);
  }
  await fillMissingOwnerNames(transaction, await getUser(transaction, actorId));
}

/** Counts a join attempt and returns the code if it was issued to the user's phone number. */
export async function lookUpJoinCode(
  { database, clock }: Dependencies,
  userId: string,
  typedCode: string,
): Promise<{ id: string; buildingId: string }> {
  const now = clock.getNow();
  await enforceRateLimit(database, { limit: JOIN_ATTEMPT_LIMIT, subject: userId, now });

  const [joinCode] = await database
    .select({ id: joinCodes.id, buildingId: joinCodes.buildingId })
    .from(joinCodes)
    .innerJoin(users, eq(users.phone, joinCodes.phone))
    .where(and(eq(users.id, userId), eq(joinCodes.code, normalizeJoinCode(typedCode))));
  if (!joinCode) {
    throw createInvalidCodeError();
  }
  return joinCode;
}

import type { FastifyRequest } from 'fastify';
import { ForbiddenError } from '../common/errors.ts';
import { runBuildingTransaction, type UserWriteContext } from '../database/building-transaction.ts';
import { billUnbilledMonths } from '../modules/dues/issue-maintenance-dues.ts';
import type { Member } from '../modules/members/access.ts';
import { getActingMember } from '../modules/members/current-member.ts';
import { runIdempotentWrite } from './idempotency.ts';

/** A membership that authorized the request can end while the request waits for the lock. */
async function assertMembershipsAreActive(
  context: UserWriteContext,
  member: Member,
): Promise<void> {
  const { memberships } = await getActingMember(context);
  for (const { id, role } of member.memberships) {
    if (!memberships.some(current => current.id === id && current.role === role)) {
      throw new ForbiddenError(`User lost role ${role} before the write started`);
    }
  }
}

/**
 * The transaction of every route that changes a building: locks the building, honours
 * `Idempotency-Key`, and issues the current month's dues if the scheduled job has not yet run.
 */
export function runBuildingWrite<Result>(
  request: FastifyRequest,
  write: (context: UserWriteContext) => Promise<Result>,
): Promise<Result> {
  const { buildingId, userId } = request.member;

  return runBuildingTransaction(
    request.server.dependencies,
    { buildingId, actorId: userId },
    async context => {
      await assertMembershipsAreActive(context, request.member);
      await billUnbilledMonths(context);
      return runIdempotentWrite(request, context.transaction, () => write(context));
    },
  );
}

import type { FastifyRequest } from 'fastify';
import { runBuildingTransaction, type UserWriteContext } from '../database/building-transaction.ts';
import { billUnbilledMonths } from '../modules/dues/issue-maintenance-dues.ts';
import { getActingMember } from '../modules/members/current-member.ts';
import { assertRoleIsAllowed } from './authorization.ts';
import { runIdempotentWrite } from './idempotency.ts';

/** Updates `request.member`, whose memberships can end while the request waits for the lock. */
async function reauthorizeMember(
  request: FastifyRequest,
  context: UserWriteContext,
): Promise<void> {
  const currentMember = await getActingMember(context);
  assertRoleIsAllowed(request, currentMember.role);
  Object.assign(request.member, currentMember);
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
      await reauthorizeMember(request, context);
      await billUnbilledMonths(context);
      return runIdempotentWrite(request, context.transaction, () => write(context));
    },
  );
}

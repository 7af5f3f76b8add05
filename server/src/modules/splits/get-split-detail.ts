import type { UserWriteContext } from '../../database/building-transaction.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { listEligibleParticipants, listShares } from './participant-queries.ts';
import { getSplit, type Reader } from './queries.ts';
import type { SplitDetail } from './schemas.ts';

export async function getSplitDetail(
  executor: QueryExecutor,
  reader: Reader,
  splitId: string,
): Promise<SplitDetail> {
  const split = await getSplit(executor, reader, splitId);
  const shares = await listShares(executor, splitId);
  const userIds = [split.createdBy, ...shares.map(share => share.userId)];
  const members = await listEligibleParticipants(executor, reader.buildingId, userIds);
  const membersById = new Map(members.map(member => [member.userId, member]));
  const hasCreatorLeft = !membersById.has(split.createdBy);

  /** Once the creator has left, each participant settles their own share. */
  function canSettleShare(userId: string): boolean {
    return userId === reader.userId ? hasCreatorLeft : split.isCreator;
  }

  return {
    ...split,
    hasCreatorLeft,
    isLocked: shares.some(share => share.settled && share.userId !== split.createdBy),
    shares: shares.map(share => ({
      ...share,
      flatLabels: membersById.get(share.userId)?.flatLabels ?? [],
      hasLeft: !membersById.has(share.userId),
      canSettle: canSettleShare(share.userId),
    })),
  };
}

export function getSplitAsActor(
  { transaction, building, actorId }: UserWriteContext,
  splitId: string,
): Promise<SplitDetail> {
  return getSplitDetail(transaction, { buildingId: building.id, userId: actorId }, splitId);
}

import { eq } from 'drizzle-orm';
import { BadRequestError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { splitShares } from '../../database/schema/splits.ts';
import { insertRows } from '../../database/sql.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { buildShareMessage } from './messages.ts';
import { listEligibleParticipants } from './participant-queries.ts';
import type { ShareAmount, Split } from './schemas.ts';

async function assertEligibleParticipants(
  { transaction, building }: UserWriteContext,
  userIds: string[],
): Promise<void> {
  const participants = await listEligibleParticipants(transaction, building.id, userIds);
  const eligibleIds = new Set(participants.map(participant => participant.userId));
  const invalidId = userIds.find(userId => !eligibleIds.has(userId));
  if (invalidId) {
    throw new BadRequestError(
      'split_participant_invalid',
      `User ${invalidId} is not an active admin or resident of building ${building.id}`,
    );
  }
}

/** The actor must be the creator. A participant who has left may stay, but cannot be added. */
export async function replaceShares(
  context: UserWriteContext,
  split: Pick<Split, 'id' | 'title'>,
  shares: ShareAmount[],
): Promise<void> {
  const { transaction, building, actorId } = context;
  if (shares.every(share => share.userId === actorId)) {
    throw new BadRequestError(
      'validation_failed',
      'body/shares must include a user other than the creator',
    );
  }

  const previousShares = await transaction
    .delete(splitShares)
    .where(eq(splitShares.splitId, split.id))
    .returning();
  const previousIds = new Set(previousShares.map(share => share.userId));
  const currentIds = new Set(shares.map(share => share.userId));
  const addedIds = [...currentIds].filter(userId => !previousIds.has(userId));
  const removedShares = previousShares.filter(share => !currentIds.has(share.userId));
  await assertEligibleParticipants(context, addedIds);

  const rows = shares.map((share, sortIndex) => ({
    ...share,
    buildingId: building.id,
    splitId: split.id,
    sortIndex,
    settled: share.userId === actorId,
  }));
  await insertRows(transaction, splitShares, rows);

  await notifyUsers(context, [
    ...shares.map(share =>
      buildShareMessage(previousIds.has(share.userId) ? 'changed' : 'added', split, share),
    ),
    ...removedShares.map(share => buildShareMessage('cancelled', split, share)),
  ]);
}

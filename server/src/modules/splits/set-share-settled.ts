import { and, eq } from 'drizzle-orm';
import { ForbiddenError, NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { splitShares } from '../../database/schema/splits.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { getSplitAsActor } from './get-split-detail.ts';
import { buildShareMessage } from './messages.ts';
import type { Settlement, ShareParams } from './schemas.ts';

export async function setShareSettled(
  context: UserWriteContext,
  { id, userId }: ShareParams,
  { settled }: Settlement,
): Promise<void> {
  const split = await getSplitAsActor(context, id);
  const share = split.shares.find(candidate => candidate.userId === userId);
  if (!share) {
    throw new NotFoundError('Share of user', userId);
  }
  if (!share.canSettle) {
    throw new ForbiddenError(`User ${context.actorId} cannot settle the share of user ${userId}`);
  }
  if (share.settled === settled) {
    return;
  }

  await context.transaction
    .update(splitShares)
    .set({ settled })
    .where(and(eq(splitShares.splitId, id), eq(splitShares.userId, userId)));
  await notifyUsers(context, [buildShareMessage(settled ? 'settled' : 'reopened', split, share)]);
}

import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { assertVersion, ConflictError, ForbiddenError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { splits } from '../../database/schema/splits.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { calculateShares } from './calculate-shares.ts';
import { getSplitAsActor } from './get-split-detail.ts';
import { buildShareMessage } from './messages.ts';
import { replaceShares } from './replace-shares.ts';
import type { SplitDetail, SplitReplacement } from './schemas.ts';

async function getEditableSplit(context: UserWriteContext, id: string): Promise<SplitDetail> {
  const split = await getSplitAsActor(context, id);
  if (!split.isCreator) {
    throw new ForbiddenError(`Split ${id} can only be changed by its creator`);
  }
  if (split.isLocked) {
    throw new ConflictError('split_locked', `Split ${id} has a settled share of another user`);
  }
  return split;
}

export async function updateSplit(
  context: UserWriteContext,
  id: string,
  replacement: SplitReplacement,
): Promise<SplitDetail> {
  const { title, total, method, version } = replacement;
  const previous = await getEditableSplit(context, id);
  assertVersion('Split', previous, version);

  const shares = calculateShares(replacement);
  const previousShares = previous.shares.map(({ userId, amount }) => ({ userId, amount }));
  await context.transaction
    .update(splits)
    .set({ title, total, method, version: version + 1 })
    .where(eq(splits.id, id));
  if (title !== previous.title || !isDeepStrictEqual(shares, previousShares)) {
    await replaceShares(context, { id, title }, shares);
  }
  return getSplitAsActor(context, id);
}

export async function deleteSplit(context: UserWriteContext, id: string): Promise<void> {
  const split = await getEditableSplit(context, id);

  await context.transaction.delete(splits).where(eq(splits.id, id));
  await notifyUsers(
    context,
    split.shares.map(share => buildShareMessage('cancelled', split, share)),
  );
}

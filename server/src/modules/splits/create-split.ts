import { randomUUID } from 'node:crypto';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { splits } from '../../database/schema/splits.ts';
import { calculateShares } from './calculate-shares.ts';
import { getSplitAsActor } from './get-split-detail.ts';
import { replaceShares } from './replace-shares.ts';
import type { NewSplit, SplitDetail } from './schemas.ts';

export async function createSplit(
  context: UserWriteContext,
  newSplit: NewSplit,
): Promise<SplitDetail> {
  const { transaction, building, actorId, now } = context;
  const { title, total, method } = newSplit;
  const shares = calculateShares(newSplit);
  const id = randomUUID();

  await transaction.insert(splits).values({
    id,
    title,
    total,
    method,
    buildingId: building.id,
    createdBy: actorId,
    createdAt: now,
  });
  await replaceShares(context, { id, title }, shares);
  return getSplitAsActor(context, id);
}

import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { listFlats } from '../flats/queries.ts';
import { archiveFlats } from '../flats/remove-flats.ts';
import type { RemovalResult } from '../flats/schemas.ts';
import { getBlock } from './queries.ts';

/** Archives a block with its flats, and deletes an empty one. */
export async function removeBlock(context: WriteContext, blockId: string): Promise<RemovalResult> {
  const { transaction, building } = context;
  await getBlock(transaction, building.id, blockId);

  const blockFlats = await listFlats(transaction, building.id, eq(flats.blockId, blockId));
  if (blockFlats.length === 0) {
    await transaction.delete(blocks).where(eq(blocks.id, blockId));
    return { outcome: 'deleted' };
  }

  await archiveFlats(context, blockFlats);
  await transaction.update(blocks).set({ archived: true }).where(eq(blocks.id, blockId));
  return { outcome: 'archived' };
}

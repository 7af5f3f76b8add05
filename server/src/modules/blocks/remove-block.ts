import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { listFlats } from '../flats/queries.ts';
import { removeFlats } from '../flats/remove-flats.ts';
import type { RemovalResult } from '../flats/schemas.ts';
import { getBlock } from './queries.ts';

/** Removes the block's flats too. The block is archived if any of them is, and deleted otherwise. */
export async function removeBlock(context: WriteContext, blockId: string): Promise<RemovalResult> {
  const { transaction, building } = context;
  await getBlock(transaction, building.id, blockId);

  const blockFlats = await listFlats(transaction, building.id, eq(flats.blockId, blockId));
  const result = await removeFlats(context, blockFlats);

  if (result.outcome === 'archived') {
    await transaction.update(blocks).set({ archived: true }).where(eq(blocks.id, blockId));
  } else {
    await transaction.delete(blocks).where(eq(blocks.id, blockId));
  }
  return result;
}

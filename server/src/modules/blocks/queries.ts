import { and, count, eq, not, sql } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import type { Block } from './schemas.ts';

export function listBlocks(executor: QueryExecutor, buildingId: string): Promise<Block[]> {
  return executor
    .select({
      id: blocks.id,
      name: blocks.name,
      archived: blocks.archived,
      flatCount: count(flats.id),
    })
    .from(blocks)
    .leftJoin(
      flats,
      and(eq(flats.buildingId, buildingId), eq(flats.blockId, blocks.id), not(flats.archived)),
    )
    .where(eq(blocks.buildingId, buildingId))
    .groupBy(blocks.id)
    .orderBy(sql`${blocks.sortKey} collate "C"`);
}

export async function getBlock(
  executor: QueryExecutor,
  buildingId: string,
  blockId: string,
): Promise<Block> {
  const block = (await listBlocks(executor, buildingId)).find(({ id }) => id === blockId);
  if (!block) {
    throw new NotFoundError('Block', blockId);
  }
  return block;
}

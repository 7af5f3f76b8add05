import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { BadRequestError, ConflictError } from '../../common/errors.ts';
import { LIMITS } from '../../common/limits.ts';
import { buildNaturalSortKey } from '../../common/natural-sort.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { blocks } from '../../database/schema/buildings.ts';
import { equalsAny, getOnlyRow, insertRows } from '../../database/sql.ts';
import { getBlock, listBlocks } from './queries.ts';
import type { Block } from './schemas.ts';

/** Creates or restores the named blocks. Returns their ids by lower-cased name. */
export async function ensureBlocks(
  { transaction, building }: WriteContext,
  names: string[],
): Promise<Map<string, string>> {
  const existingBlocks = await listBlocks(transaction, building.id);
  const existingIds = new Map(existingBlocks.map(block => [block.name.toLowerCase(), block.id]));

  const blockIds = new Map<string, string>();
  const newBlocks: (typeof blocks.$inferInsert)[] = [];
  for (const name of names) {
    const key = name.toLowerCase();
    let id = existingIds.get(key) ?? blockIds.get(key);
    if (!id) {
      id = randomUUID();
      newBlocks.push({ id, buildingId: building.id, name, sortKey: buildNaturalSortKey(name) });
    }
    blockIds.set(key, id);
  }

  const blockCount = existingBlocks.length + newBlocks.length;
  const limit = LIMITS.maxBlocksPerBuilding;
  if (blockCount > limit) {
    const message = `Block count ${blockCount} exceeds the limit of ${limit}`;
    throw new BadRequestError('block_limit_exceeded', message, { limit });
  }

  await insertRows(transaction, blocks, newBlocks);
  await transaction
    .update(blocks)
    .set({ archived: false })
    .where(and(equalsAny(blocks.id, [...blockIds.values()]), blocks.archived));
  return blockIds;
}

function assertUniqueName(name: string, otherBlocks: Block[]): void {
  if (otherBlocks.some(block => block.name.toLowerCase() === name.toLowerCase())) {
    throw new ConflictError('block_name_duplicate', `Block "${name}" already exists`, { name });
  }
}

export async function createBlock(context: WriteContext, name: string): Promise<Block> {
  const { transaction, building } = context;
  const existingBlocks = await listBlocks(transaction, building.id);
  assertUniqueName(
    name,
    existingBlocks.filter(block => !block.archived),
  );

  const blockIds = await ensureBlocks(context, [name]);
  return getBlock(transaction, building.id, getOnlyRow([...blockIds.values()]));
}

export async function renameBlock(
  { transaction, building }: WriteContext,
  blockId: string,
  name: string,
): Promise<Block> {
  const block = await getBlock(transaction, building.id, blockId);
  const existingBlocks = await listBlocks(transaction, building.id);
  assertUniqueName(
    name,
    existingBlocks.filter(({ id }) => id !== blockId),
  );

  await transaction
    .update(blocks)
    .set({ name, sortKey: buildNaturalSortKey(name) })
    .where(eq(blocks.id, blockId));
  return { ...block, name };
}

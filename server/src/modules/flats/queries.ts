import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import type { PreparableQuery } from '../../database/sql.ts';
import type { Flat } from './schemas.ts';

/** `A-101`, or `101` without a block. The query must join `flats` and `blocks`. */
export const flatLabel = sql<string>`concat_ws('-', ${blocks.name}, ${flats.number})`;

/** By block, then naturally by number. The query must join `flats` and `blocks`. */
export const flatOrder = sql`${blocks.sortKey} collate "C" nulls first, ${flats.sortKey} collate "C"`;

/** Includes archived flats. */
export function listFlats(
  executor: QueryExecutor,
  buildingId: string | Placeholder,
  filter?: SQL,
): PreparableQuery<Flat> {
  return executor
    .select({
      id: flats.id,
      blockId: flats.blockId,
      blockName: blocks.name,
      number: flats.number,
      label: flatLabel,
      ownerName: flats.ownerName,
      ownerPhone: flats.ownerPhone,
      startMonth: flats.startMonth,
      archived: flats.archived,
    })
    .from(flats)
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(flats.buildingId, buildingId), filter))
    .orderBy(flatOrder);
}

export async function getFlat(
  executor: QueryExecutor,
  buildingId: string,
  flatId: string,
): Promise<Flat> {
  const [flat] = await listFlats(executor, buildingId, eq(flats.id, flatId));
  if (!flat) {
    throw new NotFoundError('Flat', flatId);
  }
  return flat;
}

import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { visitors } from '../../database/schema/caretaker.ts';
import { flatLabel } from '../flats/queries.ts';
import type { Visitor, VisitorsQuery } from './schemas.ts';

/** Newest first, by the time of the visit. */
export async function listVisitors(
  executor: QueryExecutor,
  { buildingId, cursor, limit }: VisitorsQuery,
  filter?: SQL,
): Promise<Page<Visitor>> {
  const { at, sequence } = visitors;
  const cursorFilter = cursor && sql`(${at}, ${sequence}) < (${cursor[0]}, ${cursor[1]})`;

  const rows = await executor
    .select({ ...getTableColumns(visitors), flatLabel })
    .from(visitors)
    .innerJoin(flats, eq(flats.id, visitors.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(visitors.buildingId, buildingId), cursorFilter, filter))
    .orderBy(desc(at), desc(sequence))
    .limit(limit + 1);
  return buildPage(rows, limit, row => `${Date.parse(row.at)}_${row.sequence}`);
}

import { and, between, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { levies } from '../../database/schema/levies.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import type { ReportScope } from '../reports/period.ts';

export interface DueItem extends Pick<
  typeof dues.$inferSelect,
  'month' | 'kind' | 'amount' | 'waived' | 'dueDate'
> {
  flatLabel: string;
  levyName: string | null;
}

export function listDueItems(
  executor: QueryExecutor,
  { buildingId, firstMonth, lastMonth }: ReportScope,
): Promise<DueItem[]> {
  const { month, kind, amount, waived, dueDate } = dues;

  return executor
    .select({ month, kind, amount, waived, dueDate, flatLabel, levyName: levies.name })
    .from(dues)
    .innerJoin(flats, eq(flats.id, dues.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .leftJoin(levies, eq(levies.id, dues.levyId))
    .where(and(eq(dues.buildingId, buildingId), between(month, firstMonth, lastMonth)))
    .orderBy(month, flatOrder, dueDate);
}

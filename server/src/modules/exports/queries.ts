import { and, between, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { dueDescriptionFields } from '../dues/description.ts';
import type { DueDescription } from '../dues/schemas.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import type { ReportScope } from '../reports/period.ts';

export interface DueItem
  extends DueDescription, Pick<typeof dues.$inferSelect, 'amount' | 'waived' | 'dueDate'> {
  flatLabel: string;
}

export function listDueItems(
  executor: QueryExecutor,
  { buildingId, firstMonth, lastMonth }: ReportScope,
): Promise<DueItem[]> {
  const { month, amount, waived, dueDate } = dues;

  return executor
    .select({ ...dueDescriptionFields, amount, waived, dueDate, flatLabel })
    .from(dues)
    .innerJoin(flats, eq(flats.id, dues.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(dues.buildingId, buildingId), between(month, firstMonth, lastMonth)))
    .orderBy(month, flatOrder, dueDate);
}

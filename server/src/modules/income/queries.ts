import { and, desc, eq, not } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { buildDateCursor, buildDateCursorFilter } from '../../database/date-cursor.ts';
import { incomeEntries } from '../../database/schema/income.ts';
import type { IncomeEntry, IncomeQuery } from './schemas.ts';

export async function listIncomeEntries(
  executor: QueryExecutor,
  { buildingId, cursor, limit }: IncomeQuery,
): Promise<Page<IncomeEntry>> {
  const rows = await executor
    .select()
    .from(incomeEntries)
    .where(
      and(
        eq(incomeEntries.buildingId, buildingId),
        not(incomeEntries.deleted),
        cursor ? buildDateCursorFilter(incomeEntries, cursor) : undefined,
      ),
    )
    .orderBy(desc(incomeEntries.date), desc(incomeEntries.sequence))
    .limit(limit + 1);
  return buildPage(rows, limit, buildDateCursor);
}

export async function getIncomeEntry(
  executor: QueryExecutor,
  buildingId: string,
  entryId: string,
): Promise<IncomeEntry> {
  const [entry] = await executor
    .select()
    .from(incomeEntries)
    .where(and(eq(incomeEntries.buildingId, buildingId), eq(incomeEntries.id, entryId)));
  if (!entry) {
    throw new NotFoundError('Income entry', entryId);
  }
  return entry;
}

import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { CalendarDate } from '../common/calendar.ts';
import { sequenceCursorSchema } from '../common/pagination.ts';
import { dateSchema } from '../common/schemas.ts';

const SEPARATOR = '_';

/** The cursor of a list that is ordered by `date` and then by `sequence`, both descending. */
export const dateCursorSchema = z
  .string()
  .transform(cursor => cursor.split(SEPARATOR))
  .pipe(z.tuple([dateSchema, sequenceCursorSchema]));

export function buildDateCursor(row: { date: CalendarDate; sequence: number }): string {
  return `${row.date}${SEPARATOR}${row.sequence}`;
}

export function buildDateCursorFilter(
  table: { date: SQLWrapper; sequence: SQLWrapper },
  [date, sequence]: z.infer<typeof dateCursorSchema>,
): SQL {
  return sql`(${table.date}, ${table.sequence}) < (${date}, ${sequence})`;
}

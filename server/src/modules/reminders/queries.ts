import { and, eq, exists, isNull, lt, or, sql } from 'drizzle-orm';
import type { CalendarDate } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { unpaidDueFilter } from '../dues/queries.ts';

/** The buildings with unpaid dues for which `today` is a reminder day that has not been sent. */
export function listBuildingsToRemind(
  executor: QueryExecutor,
  today: CalendarDate,
): Promise<{ id: string }[]> {
  const daysSinceStart = sql`(extract(day from ${today}::date) - ${buildings.reminderStartDay})`;
  const unpaidDues = executor
    .select({ id: dues.id })
    .from(dues)
    .where(and(eq(dues.buildingId, buildings.id), unpaidDueFilter));

  return executor
    .select({ id: buildings.id })
    .from(buildings)
    .where(
      and(
        sql`${daysSinceStart} >= 0 and ${daysSinceStart} % ${buildings.reminderEveryDays} = 0`,
        or(isNull(buildings.lastRemindedOn), lt(buildings.lastRemindedOn, today)),
        exists(unpaidDues),
      ),
    );
}

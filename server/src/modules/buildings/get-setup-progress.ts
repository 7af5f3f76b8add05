import { sql } from 'drizzle-orm';
import { countDaysBetween, getCalendarDate, type CalendarDate } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import type { BuildingRow } from '../../database/schema/buildings.ts';
import { getOnlyRow } from '../../database/sql.ts';
import type { SetupProgress } from './schemas.ts';

/** A building may have no caretaker, so an incomplete checklist also has to end. */
const SETUP_PERIOD_DAYS = 30;

/** Returns null once every step is complete, or the building is `SETUP_PERIOD_DAYS` old. */
export async function getSetupProgress(
  executor: QueryExecutor,
  building: BuildingRow,
  today: CalendarDate,
): Promise<SetupProgress | null> {
  if (countDaysBetween(getCalendarDate(building.createdAt), today) >= SETUP_PERIOD_DAYS) {
    return null;
  }

  const { rows } = await executor.execute<Omit<SetupProgress, 'hasUpiId'>>(sql`
    select
      count(distinct user_id) filter (where role in ('admin', 'owner')) > 1 as "hasJoinedOwner",
      bool_or(role = 'caretaker') as "hasJoinedCaretaker"
    from memberships
    where building_id = ${building.id} and active
  `);
  const progress = { ...getOnlyRow(rows), hasUpiId: building.upiId !== null };

  return Object.values(progress).every(Boolean) ? null : progress;
}

import { and, eq, type SQL } from 'drizzle-orm';
import {
  addMonths,
  getCalendarDate,
  getDateInMonth,
  getMonthOfDate,
  type CalendarDate,
  type Month,
} from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import type { BuildingRow } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { getBuilding } from '../buildings/queries.ts';
import { getAssessedMonth } from '../late-fees/schedule.ts';
import { listReminderDates } from '../reminders/schedule.ts';
import type { SchedulePreview, ScheduleQuery } from './schemas.ts';

function buildMaintenanceFilter(buildingId: string, month: Month): SQL | undefined {
  return and(eq(dues.buildingId, buildingId), eq(dues.month, month), eq(dues.kind, 'maintenance'));
}

/** The date of the month's issued maintenance, which can predate the building's `dueDay`. */
export async function getIssuedDueDate(
  executor: QueryExecutor,
  building: BuildingRow,
  month: Month,
): Promise<CalendarDate> {
  const [due] = await executor
    .select({ dueDate: dues.dueDate })
    .from(dues)
    .where(buildMaintenanceFilter(building.id, month))
    .orderBy(dues.createdAt)
    .limit(1);
  return due?.dueDate ?? getDateInMonth(month, building.dueDay);
}

/** The current month keeps its date if the new one has passed or its assessment date has arrived. */
function canMoveCurrentDueDate(
  { lastAssessedMonth, nextLateFeeDate }: BuildingRow,
  dueDay: number,
  today: CalendarDate,
): boolean {
  const month = getMonthOfDate(today);
  const isAssessmentPending = nextLateFeeDate !== null && nextLateFeeDate <= today;
  const assessedMonth = isAssessmentPending ? getAssessedMonth(nextLateFeeDate) : lastAssessedMonth;
  return assessedMonth !== month && getDateInMonth(month, dueDay) >= today;
}

export async function moveCurrentDueDates(
  { transaction, building, now }: WriteContext,
  dueDay: number,
): Promise<void> {
  const today = getCalendarDate(now);
  const month = getMonthOfDate(today);
  if (canMoveCurrentDueDate(building, dueDay, today)) {
    await transaction
      .update(dues)
      .set({ dueDate: getDateInMonth(month, dueDay) })
      .where(buildMaintenanceFilter(building.id, month));
  }
}

async function getFirstAffectedDueDate(
  executor: QueryExecutor,
  { buildingId, dueDay }: ScheduleQuery,
  today: CalendarDate,
): Promise<CalendarDate> {
  const building = await getBuilding(executor, buildingId);
  const currentMonth = getMonthOfDate(today);
  if (dueDay === building.dueDay) {
    return getIssuedDueDate(executor, building, currentMonth);
  }

  const month = canMoveCurrentDueDate(building, dueDay, today)
    ? currentMonth
    : addMonths(currentMonth, 1);
  return getDateInMonth(month, dueDay);
}

/** The dates of the first month that follows `query.dueDay`, or of the current month if it is unchanged. */
export async function previewSchedule(
  executor: QueryExecutor,
  query: ScheduleQuery,
  today: CalendarDate,
): Promise<SchedulePreview> {
  const dueDate = await getFirstAffectedDueDate(executor, query, today);
  const month = getMonthOfDate(dueDate);
  return { month, dueDate, reminderDates: listReminderDates(month, query) };
}

import { and, between, countDistinct, eq, getTableColumns } from 'drizzle-orm';
import {
  getDateInMonth,
  getLastDateOfMonth,
  type CalendarDate,
  type Month,
} from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { jobTicks } from '../../database/schema/caretaker.ts';
import { users } from '../../database/schema/users.ts';
import type { JobDay, JobTick } from './schemas.ts';

export function listJobTicks(
  executor: QueryExecutor,
  buildingId: string,
  date: CalendarDate,
): Promise<JobTick[]> {
  return executor
    .select({ ...getTableColumns(jobTicks), byUserName: users.name })
    .from(jobTicks)
    .innerJoin(users, eq(users.id, jobTicks.byUser))
    .where(and(eq(jobTicks.buildingId, buildingId), eq(jobTicks.date, date)))
    .orderBy(jobTicks.at, jobTicks.job);
}

/** Omits days without a tick. */
export function listJobDays(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<JobDay[]> {
  const monthFilter = between(jobTicks.date, getDateInMonth(month, 1), getLastDateOfMonth(month));

  return executor
    .select({ date: jobTicks.date, jobCount: countDistinct(jobTicks.job) })
    .from(jobTicks)
    .where(and(eq(jobTicks.buildingId, buildingId), monthFilter))
    .groupBy(jobTicks.date)
    .orderBy(jobTicks.date);
}

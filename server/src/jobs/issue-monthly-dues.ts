import { lt } from 'drizzle-orm';
import { getCalendarMonth } from '../common/calendar.ts';
import { buildings } from '../database/schema/buildings.ts';
import { billUnbilledMonths } from '../modules/dues/issue-maintenance-dues.ts';
import { writeEachBuilding, type JobContext } from './job.ts';

export async function issueMonthlyDues(context: JobContext): Promise<void> {
  const unbilledBuildings = await context.database
    .select({ id: buildings.id })
    .from(buildings)
    .where(lt(buildings.lastBilledMonth, getCalendarMonth(context.clock.getNow())));

  await writeEachBuilding(context, unbilledBuildings, billUnbilledMonths);
}

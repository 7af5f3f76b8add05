import { lte } from 'drizzle-orm';
import { getCalendarDate } from '../common/calendar.ts';
import { buildings } from '../database/schema/buildings.ts';
import { billUnbilledMonths } from '../modules/dues/issue-maintenance-dues.ts';
import { assessLateFees } from '../modules/late-fees/assess-late-fees.ts';
import { writeEachBuilding, type JobContext } from './job.ts';

export async function issueLateFees(jobContext: JobContext): Promise<void> {
  const unassessedBuildings = await jobContext.database
    .select({ id: buildings.id })
    .from(buildings)
    .where(lte(buildings.nextLateFeeDate, getCalendarDate(jobContext.clock.getNow())));

  await writeEachBuilding(jobContext, unassessedBuildings, async context => {
    await billUnbilledMonths(context);
    await assessLateFees(context);
  });
}

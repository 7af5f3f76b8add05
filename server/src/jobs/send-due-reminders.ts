import { getCalendarDate, getInstantOnDate } from '../common/calendar.ts';
import { listBuildingsToRemind } from '../modules/reminders/queries.ts';
import { sendScheduledReminders } from '../modules/reminders/send-reminders.ts';
import { writeEachBuilding, type JobContext } from './job.ts';

const FIRST_REMINDER_HOUR = 9;

/** A reminder day that an outage skipped is not repeated: the next one follows within days. */
export async function sendDueReminders(jobContext: JobContext): Promise<void> {
  const now = jobContext.clock.getNow();
  const today = getCalendarDate(now);
  if (now < getInstantOnDate(today, FIRST_REMINDER_HOUR)) {
    return;
  }

  const buildings = await listBuildingsToRemind(jobContext.database, today);
  await writeEachBuilding(jobContext, buildings, context => sendScheduledReminders(context, today));
}

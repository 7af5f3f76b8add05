import { deleteExpiredRows } from './delete-expired-rows.ts';
import { deleteUnattachedFiles } from './delete-unattached-files.ts';
import { deliverNotifications } from './deliver-notifications.ts';
import { issueLateFees } from './issue-late-fees.ts';
import { issueMonthlyDues } from './issue-monthly-dues.ts';
import type { JobContext } from './job.ts';
import { sendContractReminders } from './send-contract-reminders.ts';
import { sendDueReminders } from './send-due-reminders.ts';

/** In execution order. Each is safe to run twice, concurrently and after an outage. */
const SCHEDULED_JOBS = [
  issueMonthlyDues,
  issueLateFees,
  sendDueReminders,
  sendContractReminders,
  // Sends what a killed process wrote without enqueueing its delivery.
  deliverNotifications,
  deleteExpiredRows,
  deleteUnattachedFiles,
];

/** Runs every job even if an earlier one fails. Throws if any failed, so that the run is retried. */
export async function runScheduledJobs(context: JobContext): Promise<void> {
  const failedJobNames: string[] = [];
  for (const runJob of SCHEDULED_JOBS) {
    try {
      await runJob(context);
    } catch (error) {
      context.logger.error({ err: error }, `Scheduled job ${runJob.name} failed`);
      failedJobNames.push(runJob.name);
    }
  }

  if (failedJobNames.length > 0) {
    throw new Error(`Scheduled jobs failed: ${failedJobNames.join(', ')}`);
  }
}

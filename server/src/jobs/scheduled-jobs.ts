import { deleteExpiredRows } from './delete-expired-rows.ts';
import { deleteUnattachedFiles } from './delete-unattached-files.ts';
import { issueMonthlyDues } from './issue-monthly-dues.ts';
import type { JobContext } from './job.ts';
import { sendContractReminders } from './send-contract-reminders.ts';

/** In execution order. Each is idempotent and catches up on whatever an outage skipped. */
const SCHEDULED_JOBS = [
  issueMonthlyDues,
  sendContractReminders,
  deleteExpiredRows,
  deleteUnattachedFiles,
];

export async function runScheduledJobs(context: JobContext): Promise<void> {
  for (const runJob of SCHEDULED_JOBS) {
    await runJob(context);
  }
}

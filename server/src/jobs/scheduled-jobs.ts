import { deleteExpiredRows } from './delete-expired-rows.ts';
import { deleteUnattachedFiles } from './delete-unattached-files.ts';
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
  deleteExpiredRows,
  deleteUnattachedFiles,
];

export async function runScheduledJobs(context: JobContext): Promise<void> {
  for (const runJob of SCHEDULED_JOBS) {
    await runJob(context);
  }
}

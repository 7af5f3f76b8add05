import { deleteExpiredRows } from './delete-expired-rows.ts';
import { issueMonthlyDues } from './issue-monthly-dues.ts';
import type { JobContext } from './job.ts';

/** In execution order. Each is idempotent and catches up on whatever an outage skipped. */
const SCHEDULED_JOBS = [issueMonthlyDues, deleteExpiredRows];

export async function runScheduledJobs(context: JobContext): Promise<void> {
  for (const runJob of SCHEDULED_JOBS) {
    await runJob(context);
  }
}

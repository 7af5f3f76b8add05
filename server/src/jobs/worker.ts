import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { DELIVERY_TASK_NAME } from '../modules/notifications/notify.ts';
import { deliverNotifications } from './deliver-notifications.ts';
import type { JobContext } from './job.ts';
import { runScheduledJobs } from './scheduled-jobs.ts';

/** Cron runs in UTC, where minute 30 is the start of an hour in Asia/Kolkata. */
const CRONTAB = '30 * * * * run_scheduled_jobs';
const WORKER_CONCURRENCY = 3;

/** Replaces a job's error, because graphile-worker logs and stores its message unredacted. */
function createTask(
  context: JobContext,
  runJob: (context: JobContext, payload: unknown) => Promise<void>,
): Task {
  return (payload, { job }) =>
    runJob(context, payload).catch((error: unknown) => {
      context.logger.error({ err: error, jobId: job.id }, `Job ${job.task_identifier} failed`);
      throw new Error(`Job ${job.id} failed; the server log has the cause`);
    });
}

export async function startWorker(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
): Promise<Runner> {
  const context = { ...dependencies, logger };

  const runner = await run({
    pgPool: dependencies.database.$client,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: {
      run_scheduled_jobs: createTask(context, runScheduledJobs),
      [DELIVERY_TASK_NAME]: createTask(context, deliverNotifications),
    },
    logger: new Logger(() => (level, message) => {
      logger[String(level) === 'error' ? 'error' : 'debug'](message);
    }),
  });

  await runner.addJob('run_scheduled_jobs', {}, { jobKey: 'startup' });
  return runner;
}

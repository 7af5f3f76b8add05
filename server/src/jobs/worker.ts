import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner, type Task } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { Dependencies } from '../dependencies.ts';
import { DELIVERY_TASK_NAME, enqueueDelivery } from '../modules/notifications/notify.ts';
import { deliverNotifications } from './deliver-notifications.ts';
import type { JobContext } from './job.ts';
import { runScheduledJobs } from './scheduled-jobs.ts';

/** Cron runs in UTC, where minute 30 is the start of an hour in Asia/Kolkata. */
const CRONTAB = '30 * * * * run_scheduled_jobs';
const WORKER_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1_000;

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

/** These jobs also replace those of an interrupted runner, which stay locked for four hours. */
async function enqueueStartupJobs({ database }: JobContext): Promise<void> {
  await enqueueDelivery(database);
  await database.execute(
    sql`select graphile_worker.add_job('run_scheduled_jobs', job_key => 'startup')`,
  );
}

async function startRunner(context: JobContext): Promise<Runner> {
  await enqueueStartupJobs(context);
  return run({
    pgPool: context.database.$client,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: {
      run_scheduled_jobs: createTask(context, runScheduledJobs),
      [DELIVERY_TASK_NAME]: createTask(context, deliverNotifications),
    },
    // With batching, a failure to store a job's result stops the runner. Without it, the failure
    // is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      context.logger[String(level) === 'error' ? 'error' : 'debug'](message);
    }),
  });
}

/** Replaces a runner that stops itself, until `signal` aborts. */
async function superviseRunner(
  context: JobContext,
  firstRunner: Runner,
  signal: AbortSignal,
): Promise<void> {
  const stopRequested = once(signal, 'abort');
  let runner = firstRunner;

  while (!signal.aborted) {
    await Promise.race([runner.promise, stopRequested]);
    await Promise.allSettled([waitForTimeout(RESTART_DELAY_MS, undefined, { signal })]);
    if (!signal.aborted) {
      try {
        runner = await startRunner(context);
      } catch (error) {
        context.logger.error({ err: error }, 'Job runner failed to restart');
      }
    }
  }

  // `stop` rejects if the runner has already stopped.
  await Promise.allSettled([runner.stop()]);
}

/** `stop` finishes the jobs in progress. */
export async function startWorker(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
): Promise<{ stop: () => Promise<void> }> {
  const context = { ...dependencies, logger };
  const stopController = new AbortController();
  const supervision = superviseRunner(context, await startRunner(context), stopController.signal);

  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

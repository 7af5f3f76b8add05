import type { FastifyBaseLogger } from 'fastify';
import { runBuildingTransaction, type WriteContext } from '../database/building-transaction.ts';
import type { Dependencies } from '../dependencies.ts';

export interface JobContext extends Dependencies {
  logger: FastifyBaseLogger;
}

/**
 * Gives each building its own transaction. A failure is logged and retried on the next run.
 * `runScheduledJobs` delivers the notifications: `add_job` can scan the whole queue, so one delivery
 * job per building takes quadratic time.
 */
export async function writeEachBuilding(
  jobContext: JobContext,
  buildings: { id: string }[],
  write: (context: WriteContext) => Promise<void>,
): Promise<void> {
  for (const { id: buildingId } of buildings) {
    try {
      await runBuildingTransaction(jobContext, { buildingId, actorId: null }, context =>
        write({ ...context, isDeliveryDeferred: true }),
      );
    } catch (error) {
      jobContext.logger.error({ err: error, buildingId }, 'Scheduled job failed for a building');
    }
  }
}

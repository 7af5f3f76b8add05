import type { FastifyBaseLogger } from 'fastify';
import { splitIntoChunks } from '../common/arrays.ts';
import { runBuildingTransaction, type WriteContext } from '../database/building-transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { enqueueDelivery } from '../modules/notifications/notify.ts';

export interface JobContext extends Dependencies {
  logger: FastifyBaseLogger;
}

/**
 * One delivery job per building takes quadratic time, because `add_job` can scan the whole queue.
 * One per run leaves a backlog that delays every other push.
 */
export const BUILDINGS_PER_DELIVERY_JOB = 20;

/** Gives each building its own transaction. A failure is logged and retried on the next run. */
export async function writeEachBuilding(
  jobContext: JobContext,
  buildings: { id: string }[],
  write: (context: WriteContext) => Promise<void>,
): Promise<void> {
  for (const batch of splitIntoChunks(buildings, BUILDINGS_PER_DELIVERY_JOB)) {
    for (const { id: buildingId } of batch) {
      try {
        await runBuildingTransaction(jobContext, { buildingId, actorId: null }, context =>
          write({ ...context, isDeliveryDeferred: true }),
        );
      } catch (error) {
        jobContext.logger.error({ err: error, buildingId }, 'Scheduled job failed for a building');
      }
    }
    await enqueueDelivery(jobContext.database);
  }
}

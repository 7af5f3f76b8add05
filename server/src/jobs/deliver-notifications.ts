import { and, gt, inArray, isNull } from 'drizzle-orm';
import { notifications } from '../database/schema/notifications.ts';
import type { JobContext } from './job.ts';

const BATCH_SIZE = 200;

interface BatchResult {
  lastId: number | undefined;
  failureCount: number;
}

/** Locks its rows while sending, so that concurrent jobs never send the same notification. */
function deliverBatch(
  { database, pushGateway, clock, logger }: JobContext,
  afterId: number,
): Promise<BatchResult> {
  return database.transaction(async transaction => {
    const batch = await transaction
      .select()
      .from(notifications)
      .where(and(isNull(notifications.deliveredAt), gt(notifications.id, afterId)))
      .orderBy(notifications.id)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });

    const deliveredIds: number[] = [];
    for (const { id, userId, title, body } of batch) {
      try {
        await pushGateway.send(userId, title, body);
        deliveredIds.push(id);
      } catch (error) {
        logger.warn({ err: error, notificationId: id }, 'PushGateway.send failed');
      }
    }

    await transaction
      .update(notifications)
      .set({ deliveredAt: clock.getNow() })
      .where(inArray(notifications.id, deliveredIds));
    return { lastId: batch.at(-1)?.id, failureCount: batch.length - deliveredIds.length };
  });
}

/** Sends every undelivered notification. Throws if any failed, so that the job is retried. */
export async function deliverNotifications(context: JobContext): Promise<void> {
  let failureCount = 0;
  let afterId: number | undefined = 0;
  while (afterId !== undefined) {
    const result = await deliverBatch(context, afterId);
    failureCount += result.failureCount;
    afterId = result.lastId;
  }

  if (failureCount > 0) {
    throw new Error(`PushGateway.send failed for ${failureCount} notifications`);
  }
}

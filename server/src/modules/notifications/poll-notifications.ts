import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { Database } from '../../database/connection.ts';
import type { PushListener } from '../../gateways/push-listener.ts';
import { listNotificationsAfter } from './queries.ts';
import type { Notification, PollQuery } from './schemas.ts';

/** Returns the notifications after `afterId`. With none, waits for a push or the timeout first. */
export async function pollNotifications(
  { database, pushListener }: { database: Database; pushListener: PushListener },
  userId: string,
  { afterId, timeoutSeconds }: PollQuery,
): Promise<Notification[]> {
  // Subscribing precedes the first read, so that a push between the read and the wait is not lost.
  const waitController = new AbortController();
  const unsubscribe = await pushListener.subscribe(userId, () => waitController.abort());

  try {
    const items = await listNotificationsAfter(database, userId, afterId);
    if (items.length > 0) {
      return items;
    }

    const { signal } = waitController;
    await Promise.allSettled([waitForTimeout(timeoutSeconds * 1000, undefined, { signal })]);
    return pushListener.isClosed ? [] : await listNotificationsAfter(database, userId, afterId);
  } finally {
    unsubscribe();
  }
}

import type { ApiClient } from '../../dev/api-client.ts';
import { deliverNotifications } from '../../src/jobs/deliver-notifications.ts';
import type { Notification } from '../../src/modules/notifications/schemas.ts';
import { listItems } from './buildings.ts';
import type { TestContext } from './context.ts';

/** Newest first. */
export function listInbox(client: ApiClient) {
  return listItems<Notification>(client, '/notifications', { limit: 200 });
}

export function runDeliveryJob(context: TestContext) {
  return deliverNotifications({ ...context, logger: context.app.log });
}

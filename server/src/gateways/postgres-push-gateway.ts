import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { pushDevices } from '../database/schema/notifications.ts';
import type { PushGateway } from './push-gateway.ts';

export const PUSH_CHANNEL = 'push';

/** Ends the long polls of the user's devices, which then read the text from the inbox. */
export function createPostgresPushGateway(database: Database): PushGateway {
  return {
    async register(token, userId) {
      await database
        .insert(pushDevices)
        .values({ token, userId })
        .onConflictDoUpdate({ target: pushDevices.token, set: { userId } });
    },

    async send(userId) {
      await database.execute(sql`
        select pg_notify(${PUSH_CHANNEL}, ${userId})
        where exists (select from ${pushDevices} where ${eq(pushDevices.userId, userId)})
      `);
    },
  };
}

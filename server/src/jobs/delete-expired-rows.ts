import { lt } from 'drizzle-orm';
import { addSeconds, SECONDS_PER_DAY } from '../common/calendar.ts';
import { appliedSyncItems, visitors } from '../database/schema/caretaker.ts';
import { notifications } from '../database/schema/notifications.ts';
import { idempotencyKeys, rateLimitCounters } from '../database/schema/request-guards.ts';
import { sessions, smsChallenges } from '../database/schema/users.ts';
import type { JobContext } from './job.ts';

const IDEMPOTENCY_KEY_RETENTION_SECONDS = 30 * SECONDS_PER_DAY;
const NOTIFICATION_RETENTION_SECONDS = 365 * SECONDS_PER_DAY;
const SMS_CHALLENGE_RETENTION_SECONDS = SECONDS_PER_DAY;
const SYNC_ITEM_RETENTION_SECONDS = 365 * SECONDS_PER_DAY;
const VISITOR_RETENTION_SECONDS = 365 * SECONDS_PER_DAY;

export async function deleteExpiredRows({ database, clock }: JobContext): Promise<void> {
  const now = clock.getNow();

  await database.delete(sessions).where(lt(sessions.refreshExpiresAt, now));
  await database.delete(rateLimitCounters).where(lt(rateLimitCounters.windowEndsAt, now));
  await database
    .delete(notifications)
    .where(lt(notifications.createdAt, addSeconds(now, -NOTIFICATION_RETENTION_SECONDS)));
  await database
    .delete(smsChallenges)
    .where(lt(smsChallenges.expiresAt, addSeconds(now, -SMS_CHALLENGE_RETENTION_SECONDS)));
  await database
    .delete(idempotencyKeys)
    .where(lt(idempotencyKeys.createdAt, addSeconds(now, -IDEMPOTENCY_KEY_RETENTION_SECONDS)));
  await database
    .delete(appliedSyncItems)
    .where(lt(appliedSyncItems.appliedAt, addSeconds(now, -SYNC_ITEM_RETENTION_SECONDS)));
  await database
    .delete(visitors)
    .where(lt(visitors.at, addSeconds(now, -VISITOR_RETENTION_SECONDS)));
}

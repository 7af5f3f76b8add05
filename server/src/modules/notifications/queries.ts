import {
  and,
  asc,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  isNull,
  lt,
  max,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { notifications } from '../../database/schema/notifications.ts';
import { getOnlyRow } from '../../database/sql.ts';
import type { InboxQuery, Notification, ReadRange } from './schemas.ts';

const MAX_POLL_ITEM_COUNT = 100;

/** Excludes the notifications of a membership that has ended, even if the user joined again. */
function buildInboxFilter(userId: string): SQL {
  return sql`notifications.user_id = ${userId} and exists (
    select from memberships
    where memberships.user_id = ${userId}
      and memberships.building_id = notifications.building_id
      and memberships.active
      and memberships.joined_at <= notifications.created_at
  )`;
}

function selectNotifications(
  executor: QueryExecutor,
  { userId, filter, order, limit }: { userId: string; filter?: SQL; order: SQL; limit: number },
): Promise<Notification[]> {
  return executor
    .select({ ...getTableColumns(notifications), buildingName: buildings.name })
    .from(notifications)
    .innerJoin(buildings, eq(buildings.id, notifications.buildingId))
    .where(and(buildInboxFilter(userId), filter))
    .orderBy(order)
    .limit(limit);
}

export async function listInbox(
  executor: QueryExecutor,
  userId: string,
  { cursor, limit }: InboxQuery,
): Promise<Page<Notification>> {
  const filter = cursor ? lt(notifications.id, cursor) : undefined;
  const order = desc(notifications.id);
  const rows = await selectNotifications(executor, { userId, filter, order, limit: limit + 1 });
  return buildPage(rows, limit, notification => notification.id);
}

export function listNotificationsAfter(
  executor: QueryExecutor,
  userId: string,
  afterId: number,
): Promise<Notification[]> {
  const filter = gt(notifications.id, afterId);
  const order = asc(notifications.id);
  return selectNotifications(executor, { userId, filter, order, limit: MAX_POLL_ITEM_COUNT });
}

export async function getLatestNotificationId(
  executor: QueryExecutor,
  userId: string,
): Promise<number> {
  const rows = await executor
    .select({ id: max(notifications.id) })
    .from(notifications)
    .where(eq(notifications.userId, userId));
  return getOnlyRow(rows).id ?? 0;
}

export function countUnreadNotifications(executor: QueryExecutor, userId: string): Promise<number> {
  return executor.$count(
    notifications,
    and(buildInboxFilter(userId), isNull(notifications.readAt)),
  );
}

export async function markNotificationsRead(
  executor: QueryExecutor,
  { userId, firstId, lastId, now }: ReadRange & { userId: string; now: Instant },
): Promise<void> {
  await executor
    .update(notifications)
    .set({ readAt: now })
    .where(
      and(
        eq(notifications.userId, userId),
        between(notifications.id, firstId, lastId),
        isNull(notifications.readAt),
      ),
    );
}

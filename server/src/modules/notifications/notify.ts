import { sql, type SQL } from 'drizzle-orm';
import type { Language } from '../../common/formatting.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { buildVisiblePaymentFilter } from '../payments/visibility.ts';
import type { Notification } from './schemas.ts';

export interface Message {
  target: Notification['target'];
  targetId?: string;
  texts: Record<Language, { title: string; body: string }>;
}

export const DELIVERY_TASK_NAME = 'deliver_notifications';

/** The job sends every notification that is undelivered when it runs. */
export async function enqueueDelivery(executor: QueryExecutor): Promise<void> {
  await executor.execute(sql`select graphile_worker.add_job(${DELIVERY_TASK_NAME})`);
}

/**
 * Inserts one row per message and active member that `recipientFilter` matches, except the actor,
 * and enqueues their delivery in the same transaction unless `isDeliveryDeferred`. Returns the
 * number of rows.
 */
async function insertNotifications(
  { transaction, building, actorId, now, isDeliveryDeferred }: WriteContext,
  messages: Message[],
  recipientFilter: SQL,
): Promise<number> {
  if (messages.length === 0) {
    return 0;
  }

  const indexedMessages = messages.map((message, index) => ({ ...message, index }));
  const { rowCount } = await transaction.execute(sql`
    with messages as materialized (
      select * from jsonb_to_recordset(${JSON.stringify(indexedMessages)}) as source (
        index integer, target text, "targetId" uuid, texts jsonb,
        "flatId" uuid, "userId" uuid, "exceptUserId" uuid
      )
    ),
    recipients as (
      select distinct messages.index, memberships.user_id
      from messages
      join memberships on ${recipientFilter}
      where memberships.building_id = ${building.id}
        and memberships.active
        and memberships.user_id is distinct from ${actorId}
    )
    insert into notifications (building_id, user_id, title, body, target, target_id, created_at)
    select ${building.id}, users.id, texts -> users.language ->> 'title',
      texts -> users.language ->> 'body', target, "targetId", ${now}
    from recipients
    join messages using (index)
    join users on users.id = recipients.user_id
    order by index
  `);

  if (rowCount && !isDeliveryDeferred) {
    await enqueueDelivery(transaction);
  }
  return rowCount ?? 0;
}

/** A message about a payment skips the residents who may not read that payment. */
export function notifyFlatResidents(
  context: WriteContext,
  messages: (Message & { flatId: string; exceptUserId?: string })[],
): Promise<number> {
  const filter = sql`memberships.flat_id = messages."flatId"
    and memberships.user_id is distinct from messages."exceptUserId"
    and (messages.target <> 'payment' or memberships.history_starts_at is null or exists (
      select from payments where payments.id = messages."targetId"
        and ${buildVisiblePaymentFilter(sql`memberships.history_starts_at`)}
    ))`;
  return insertNotifications(context, messages, filter);
}

/** Skips a user who is now a caretaker, because the text can contain amounts. */
export function notifyUsers(
  context: WriteContext,
  messages: (Message & { userId: string })[],
): Promise<number> {
  const filter = sql`memberships.user_id = messages."userId" and memberships.role <> 'caretaker'`;
  return insertNotifications(context, messages, filter);
}

/** The text must contain no amount, phone number or text typed by an admin. */
export function notifyCaretaker(
  context: WriteContext,
  message: Message & { userId: string },
): Promise<number> {
  const filter = sql`memberships.user_id = messages."userId" and memberships.role = 'caretaker'`;
  return insertNotifications(context, [message], filter);
}

export function notifyAdmins(context: WriteContext, messages: Message[]): Promise<number> {
  return insertNotifications(context, messages, sql`memberships.role = 'admin'`);
}

export function notifyAdminsAndResidents(context: WriteContext, message: Message): Promise<number> {
  return insertNotifications(context, [message], sql`memberships.role <> 'caretaker'`);
}

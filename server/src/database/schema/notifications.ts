import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { buildings } from './buildings.ts';
import { users } from './users.ts';

/** The screen that a tap opens. `targetId` is the id of its record, or of the flat for `dues` and `water`. */
export const NOTIFICATION_TARGETS = [
  'announcement',
  'claims',
  'contract',
  'dues',
  'home',
  'payment',
  'request',
  'split',
  'visitors',
  'water',
] as const;

/** One row per recipient, in the language that the recipient had when it was created. */
export const notifications = pgTable(
  'notifications',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    title: text('title').notNull(),
    body: text('body').notNull(),
    target: text('target', { enum: NOTIFICATION_TARGETS }).notNull(),
    targetId: uuid('target_id'),
    createdAt: instant('created_at').notNull(),
    deliveredAt: instant('delivered_at'),
    readAt: instant('read_at'),
  },
  table => [
    index('notifications_user_index').on(table.userId, table.id),
    index('notifications_created_index').on(table.createdAt),
    index('notifications_undelivered_index')
      .on(table.id)
      .where(sql`${table.deliveredAt} is null`),
  ],
);

export const pushDevices = pgTable(
  'push_devices',
  {
    token: text('token').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
  },
  table => [index('push_devices_user_index').on(table.userId)],
);

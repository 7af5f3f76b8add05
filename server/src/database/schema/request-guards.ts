import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './users.ts';

export const rateLimitCounters = pgTable(
  'rate_limit_counters',
  {
    subject: text('subject').notNull(),
    limitName: text('limit_name').notNull(),
    requestCount: integer('request_count').notNull(),
    windowEndsAt: instant('window_ends_at').notNull(),
  },
  table => [primaryKey({ columns: [table.subject, table.limitName] })],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    route: text('route').notNull(),
    keyHash: text('key_hash').notNull(),
    requestHash: text('request_hash').notNull(),
    result: json('result'),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.route, table.keyHash] }),
    index('idempotency_keys_created_index').on(table.createdAt),
  ],
);

import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../common/formatting.ts';
import { instant } from '../columns.ts';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  phone: text('phone').unique(),
  name: text('name'),
  email: text('email'),
  showPhone: boolean('show_phone').notNull().default(false),
  language: text('language', { enum: LANGUAGES }).notNull().default('en'),
  createdAt: instant('created_at').notNull(),
});

/** One row per issued token pair. The pairs of one sign-in share a `familyId`. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    familyId: uuid('family_id').notNull(),
    generation: integer('generation').notNull(),
    sessionTokenHash: text('session_token_hash').notNull().unique(),
    sessionExpiresAt: instant('session_expires_at').notNull(),
    refreshTokenHash: text('refresh_token_hash').notNull().unique(),
    refreshExpiresAt: instant('refresh_expires_at').notNull(),
  },
  table => [
    index('sessions_family_index').on(table.familyId),
    index('sessions_user_index').on(table.userId),
  ],
);

export const smsChallenges = pgTable('sms_challenges', {
  phone: text('phone').primaryKey(),
  codeHash: text('code_hash').notNull(),
  expiresAt: instant('expires_at').notNull(),
  failedAttemptCount: integer('failed_attempt_count').notNull().default(0),
  lockedUntil: instant('locked_until'),
});

export type UserRow = typeof users.$inferSelect;
export type SmsChallengeRow = typeof smsChallenges.$inferSelect;

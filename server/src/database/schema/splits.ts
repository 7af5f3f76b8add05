import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings } from './buildings.ts';
import { users } from './users.ts';

export const SPLIT_METHODS = ['equal', 'custom'] as const;

export const splits = pgTable(
  'splits',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    title: text('title').notNull(),
    total: paise('total').notNull(),
    method: text('method', { enum: SPLIT_METHODS }).notNull(),
    version: integer('version').notNull().default(1),
    /** The member who paid `total`. */
    createdBy: uuid('created_by')
      .notNull()
      .references(() => users.id),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    unique('splits_building_key').on(table.buildingId, table.id),
    index('splits_creator_index').on(table.buildingId, table.createdBy),
  ],
);

/** References the user and not a membership, so a share is unaffected when its participant leaves. */
export const splitShares = pgTable(
  'split_shares',
  {
    buildingId: uuid('building_id').notNull(),
    splitId: uuid('split_id').notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    sortIndex: integer('sort_index').notNull(),
    amount: paise('amount').notNull(),
    /** Always true for the creator's own share. */
    settled: boolean('settled').notNull(),
  },
  table => [
    primaryKey({ columns: [table.splitId, table.userId] }),
    referenceInBuilding(
      'split_shares_split_fk',
      [table.buildingId, table.splitId],
      splits,
    ).onDelete('cascade'),
    index('split_shares_user_index').on(table.buildingId, table.userId),
    index('split_shares_unsettled_index')
      .on(table.buildingId)
      .where(sql`not ${table.settled}`),
  ],
);

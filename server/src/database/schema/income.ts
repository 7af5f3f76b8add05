import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { buildings } from './buildings.ts';
import { PAYMENT_METHODS } from './ledger.ts';
import { users } from './users.ts';

export const INCOME_CATEGORIES = ['interest', 'rent', 'other'] as const;

/** Income that belongs to no flat. */
export const incomeEntries = pgTable(
  'income_entries',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Insertion order, which orders the entries of one date. */
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    category: text('category', { enum: INCOME_CATEGORIES }).notNull(),
    amount: paise('amount').notNull(),
    date: date('date').notNull(),
    method: text('method', { enum: PAYMENT_METHODS }),
    note: text('note'),
    deleted: boolean('deleted').notNull().default(false),
    version: integer('version').notNull().default(1),
    createdBy: uuid('created_by')
      .notNull()
      .references(() => users.id),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    unique('income_entries_building_key').on(table.buildingId, table.id),
    check('income_entries_amount_check', sql`${table.amount} > 0`),
    index('income_entries_date_index').on(table.buildingId, table.date, table.sequence),
  ],
);

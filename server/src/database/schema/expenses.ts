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
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings } from './buildings.ts';
import { files } from './files.ts';
import { PAYMENT_METHODS } from './ledger.ts';
import { users } from './users.ts';
import { vendors } from './vendors.ts';

export const EXPENSE_CATEGORIES = [
  'salary',
  'electricity',
  'repair',
  'amc',
  'water',
  'other',
] as const;

export const expenses = pgTable(
  'expenses',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Insertion order, which orders the expenses of one date. */
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    amount: paise('amount').notNull(),
    date: date('date').notNull(),
    vendorId: uuid('vendor_id'),
    method: text('method', { enum: PAYMENT_METHODS }),
    note: text('note'),
    /** The bill. */
    fileId: uuid('file_id'),
    /** The earlier expense that this one repeats. */
    repeatedFromId: uuid('repeated_from_id'),
    deleted: boolean('deleted').notNull().default(false),
    version: integer('version').notNull().default(1),
    createdBy: uuid('created_by')
      .notNull()
      .references(() => users.id),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    unique('expenses_building_key').on(table.buildingId, table.id),
    referenceInBuilding('expenses_vendor_fk', [table.buildingId, table.vendorId], vendors),
    referenceInBuilding('expenses_file_fk', [table.buildingId, table.fileId], files),
    referenceInBuilding(
      'expenses_repeated_from_fk',
      [table.buildingId, table.repeatedFromId],
      table,
    ),
    check('expenses_amount_check', sql`${table.amount} > 0`),
    index('expenses_date_index').on(table.buildingId, table.date, table.sequence),
    index('expenses_vendor_index').on(table.vendorId, table.date, table.sequence),
    uniqueIndex('expenses_repeated_from_index')
      .on(table.repeatedFromId)
      .where(sql`not ${table.deleted}`),
  ],
);

import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  date,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';

export const buildings = pgTable('buildings', {
  id: uuid('id').primaryKey().defaultRandom(),
  name: text('name').notNull(),
  upiId: text('upi_id'),
  /** The latest rate, which can start in a future month. `rates` has the rate of each month. */
  dueAmount: paise('due_amount').notNull(),
  dueDay: integer('due_day').notNull().default(10),
  reminderStartDay: integer('reminder_start_day').notNull().default(5),
  reminderEveryDays: integer('reminder_every_days').notNull().default(3),
  lastRemindedOn: date('last_reminded_on'),
  lateFeeEnabled: boolean('late_fee_enabled').notNull().default(false),
  lateFee: paise('late_fee').notNull().default(0),
  /** The date of the next late fee assessment. Null while the fee is disabled. */
  nextLateFeeDate: date('next_late_fee_date'),
  lastAssessedMonth: text('last_assessed_month'),
  corpusOpening: paise('corpus_opening').notNull(),
  startMonth: text('start_month').notNull(),
  /** The latest month whose maintenance dues have been issued. */
  lastBilledMonth: text('last_billed_month').notNull(),
  lastReceiptNumber: integer('last_receipt_number').notNull().default(0),
  createdAt: instant('created_at').notNull(),
});

export const blocks = pgTable(
  'blocks',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    name: text('name').notNull(),
    sortKey: text('sort_key').notNull(),
    archived: boolean('archived').notNull().default(false),
  },
  table => [
    unique('blocks_building_key').on(table.buildingId, table.id),
    uniqueIndex('blocks_name_index').on(table.buildingId, sql`lower(${table.name})`),
  ],
);

export const flats = pgTable(
  'flats',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    blockId: uuid('block_id'),
    number: text('number').notNull(),
    sortKey: text('sort_key').notNull(),
    ownerName: text('owner_name'),
    ownerPhone: text('owner_phone'),
    /** When a new owner last replaced the listed one. Null while the flat has its first owner. */
    ownerReplacedAt: instant('owner_replaced_at'),
    startMonth: text('start_month').notNull(),
    archived: boolean('archived').notNull().default(false),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    unique('flats_building_key').on(table.buildingId, table.id),
    referenceInBuilding('flats_block_fk', [table.buildingId, table.blockId], blocks),
    index('flats_owner_phone_index').on(table.ownerPhone),
    uniqueIndex('flats_number_index').on(
      sql`coalesce(${table.blockId}, ${table.buildingId})`,
      sql`lower(${table.number})`,
    ),
  ],
);

export type BuildingRow = typeof buildings.$inferSelect;

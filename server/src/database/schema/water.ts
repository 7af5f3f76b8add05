import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings, flats } from './buildings.ts';
import { dues } from './ledger.ts';
import { users } from './users.ts';

const METER_UNITS = { precision: 18, scale: 3, mode: 'number' } as const;

/** A building without a row has meters. */
export const waterSettings = pgTable('water_settings', {
  buildingId: uuid('building_id')
    .primaryKey()
    .references(() => buildings.id),
  hasMeters: boolean('has_meters').notNull(),
});

export const meterReadings = pgTable(
  'meter_readings',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id').notNull(),
    flatId: uuid('flat_id').notNull(),
    month: text('month').notNull(),
    /** Of the meter in use at the end of `month`. It is also the next month's baseline. */
    reading: numeric('reading', METER_UNITS).notNull(),
    /** Both are set if the meter was replaced or rolled over during `month`. */
    oldMeterFinal: numeric('old_meter_final', METER_UNITS),
    newMeterFirst: numeric('new_meter_first', METER_UNITS),
    capturedAt: instant('captured_at').notNull(),
    enteredBy: uuid('entered_by')
      .notNull()
      .references(() => users.id),
  },
  table => [
    unique('meter_readings_month_key').on(table.buildingId, table.month, table.flatId),
    referenceInBuilding('meter_readings_flat_fk', [table.buildingId, table.flatId], flats).onDelete(
      'cascade',
    ),
    check(
      'meter_readings_replacement_check',
      sql`(${table.oldMeterFinal} is null) = (${table.newMeterFirst} is null)`,
    ),
  ],
);

export const waterBills = pgTable(
  'water_bills',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Posting order, for pagination. */
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    /** The month in which the water was used. */
    month: text('month').notNull(),
    /** The month of the bill's dues. */
    billingMonth: text('billing_month').notNull(),
    dueDate: date('due_date').notNull(),
    totalCost: paise('total_cost').notNull(),
    /** Null if the building had no meters. */
    totalConsumption: numeric('total_consumption', METER_UNITS),
    flatCount: integer('flat_count').notNull(),
    reversed: boolean('reversed').notNull().default(false),
    postedBy: uuid('posted_by')
      .notNull()
      .references(() => users.id),
    postedAt: instant('posted_at').notNull(),
  },
  table => [
    unique('water_bills_building_key').on(table.buildingId, table.id),
    uniqueIndex('water_bills_month_index')
      .on(table.buildingId, table.month)
      .where(sql`not ${table.reversed}`),
    index('water_bills_sequence_index').on(table.buildingId, table.sequence),
  ],
);

/** The readings are copies made at posting. They are null if the building had no meters. */
export const waterShares = pgTable(
  'water_shares',
  {
    buildingId: uuid('building_id').notNull(),
    billId: uuid('bill_id').notNull(),
    flatId: uuid('flat_id').notNull(),
    previousReading: numeric('previous_reading', METER_UNITS),
    reading: numeric('reading', METER_UNITS),
    oldMeterFinal: numeric('old_meter_final', METER_UNITS),
    newMeterFirst: numeric('new_meter_first', METER_UNITS),
    consumption: numeric('consumption', METER_UNITS),
    amount: paise('amount').notNull(),
    /** Null if `amount` is 0 or the bill is reversed. */
    dueId: uuid('due_id'),
  },
  table => [
    primaryKey({ columns: [table.billId, table.flatId] }),
    referenceInBuilding('water_shares_bill_fk', [table.buildingId, table.billId], waterBills),
    referenceInBuilding('water_shares_flat_fk', [table.buildingId, table.flatId], flats).onDelete(
      'cascade',
    ),
    referenceInBuilding('water_shares_due_fk', [table.buildingId, table.dueId], dues),
    check('water_shares_amount_check', sql`${table.amount} >= 0`),
    uniqueIndex('water_shares_due_index').on(table.dueId),
    index('water_shares_flat_index').on(table.flatId),
  ],
);

export type MeterReadingRow = typeof meterReadings.$inferSelect;

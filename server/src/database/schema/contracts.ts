import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings } from './buildings.ts';
import { files } from './files.ts';
import { vendors } from './vendors.ts';

export const contracts = pgTable(
  'contracts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    title: text('title').notNull(),
    vendorId: uuid('vendor_id'),
    /** For reference only: the books change when an expense is recorded. */
    amount: paise('amount'),
    startDate: date('start_date').notNull(),
    endDate: date('end_date').notNull(),
    remindDaysBefore: integer('remind_days_before').notNull(),
    /** Null once the reminder is sent, and for a contract that had ended when it was saved. */
    pendingReminderDate: date('pending_reminder_date'),
    note: text('note'),
    fileId: uuid('file_id'),
    /** The contract that succeeds this one. */
    renewalId: uuid('renewal_id'),
    version: integer('version').notNull().default(1),
  },
  table => [
    unique('contracts_building_key').on(table.buildingId, table.id),
    referenceInBuilding('contracts_vendor_fk', [table.buildingId, table.vendorId], vendors),
    referenceInBuilding('contracts_file_fk', [table.buildingId, table.fileId], files),
    referenceInBuilding('contracts_renewal_fk', [table.buildingId, table.renewalId], table),
    check('contracts_dates_check', sql`${table.startDate} <= ${table.endDate}`),
    index('contracts_end_date_index').on(table.buildingId, table.endDate),
    index('contracts_reminder_index')
      .on(table.pendingReminderDate)
      .where(sql`${table.renewalId} is null`),
  ],
);

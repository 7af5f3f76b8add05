import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings, flats } from './buildings.ts';
import { expenses } from './expenses.ts';
import { files } from './files.ts';
import { users } from './users.ts';
import { vendors } from './vendors.ts';

export const REQUEST_STATES = ['open', 'in_progress', 'done', 'closed'] as const;
export const REQUEST_SOURCES = ['resident', 'caretaker'] as const;
export const REQUEST_EVENT_KINDS = ['raised', 'state_changed', 'updated'] as const;

export const requests = pgTable(
  'requests',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    /** Null for a caretaker's problem report. */
    flatId: uuid('flat_id'),
    source: text('source', { enum: REQUEST_SOURCES }).notNull(),
    title: text('title').notNull(),
    description: text('description'),
    fileId: uuid('file_id'),
    state: text('state', { enum: REQUEST_STATES }).notNull().default('open'),
    vendorId: uuid('vendor_id'),
    /** Null while `expenseId` is set: the expense's amount is then the only copy of the cost. */
    cost: paise('cost'),
    expenseId: uuid('expense_id').unique(),
    version: integer('version').notNull().default(1),
    raisedBy: uuid('raised_by')
      .notNull()
      .references(() => users.id),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    unique('requests_building_key').on(table.buildingId, table.id),
    referenceInBuilding('requests_flat_fk', [table.buildingId, table.flatId], flats),
    referenceInBuilding('requests_file_fk', [table.buildingId, table.fileId], files),
    referenceInBuilding('requests_vendor_fk', [table.buildingId, table.vendorId], vendors),
    referenceInBuilding('requests_expense_fk', [table.buildingId, table.expenseId], expenses),
    check('requests_cost_check', sql`${table.cost} is null or ${table.expenseId} is null`),
    index('requests_sequence_index').on(table.buildingId, table.sequence),
    index('requests_state_index').on(table.buildingId, table.state, table.sequence),
    index('requests_flat_index').on(table.flatId, table.sequence),
    index('requests_author_index').on(table.raisedBy, table.sequence),
  ],
);

export const requestEvents = pgTable(
  'request_events',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id').notNull(),
    requestId: uuid('request_id').notNull(),
    kind: text('kind', { enum: REQUEST_EVENT_KINDS }).notNull(),
    /** The request's state after the event. */
    state: text('state', { enum: REQUEST_STATES }).notNull(),
    note: text('note'),
    /** `vendorName` and `cost` are set only by the event that changed them. */
    vendorName: text('vendor_name'),
    cost: paise('cost'),
    byUser: uuid('by_user')
      .notNull()
      .references(() => users.id),
    at: instant('at').notNull(),
  },
  table => [
    referenceInBuilding('request_events_request_fk', [table.buildingId, table.requestId], requests),
    index('request_events_request_index').on(table.requestId, table.id),
  ],
);

export type RequestRow = typeof requests.$inferSelect;

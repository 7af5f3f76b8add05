import { bigint, date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings, flats } from './buildings.ts';
import { users } from './users.ts';

export const CARETAKER_JOBS = [
  'sweeping',
  'water_tank',
  'dustbins',
  'plants',
  'tank_cleaning',
] as const;
export const VISITOR_PURPOSES = [
  'delivery',
  'guest',
  'house_help',
  'repair',
  'cab',
  'other',
] as const;

export const jobTicks = pgTable(
  'job_ticks',
  {
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    date: date('date').notNull(),
    job: text('job', { enum: CARETAKER_JOBS }).notNull(),
    byUser: uuid('by_user')
      .notNull()
      .references(() => users.id),
    at: instant('at').notNull(),
  },
  table => [primaryKey({ columns: [table.buildingId, table.date, table.job, table.byUser] })],
);

export const visitors = pgTable(
  'visitors',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id').notNull(),
    flatId: uuid('flat_id').notNull(),
    name: text('name'),
    purpose: text('purpose', { enum: VISITOR_PURPOSES }).notNull(),
    /** Who lived in the flat at the time of the visit: its tenants, or its owners if it had none. */
    occupantRole: text('occupant_role', { enum: ['owner', 'tenant'] }).notNull(),
    byUser: uuid('by_user')
      .notNull()
      .references(() => users.id),
    at: instant('at').notNull(),
  },
  table => [
    referenceInBuilding('visitors_flat_fk', [table.buildingId, table.flatId], flats),
    index('visitors_building_index').on(table.buildingId, table.at, table.sequence),
    index('visitors_at_index').on(table.at),
    index('visitors_flat_index').on(table.flatId, table.at, table.sequence),
  ],
);

/** The `clientId` of every applied sync item, so that a repeat is ignored. */
export const appliedSyncItems = pgTable(
  'applied_sync_items',
  {
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    clientId: text('client_id').notNull(),
    appliedAt: instant('applied_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.buildingId, table.userId, table.clientId] }),
    index('applied_sync_items_applied_index').on(table.appliedAt),
  ],
);

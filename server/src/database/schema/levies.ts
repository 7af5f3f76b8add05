import { bigint, date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { buildings } from './buildings.ts';

export const levies = pgTable(
  'levies',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    name: text('name').notNull(),
    /** The charge per flat. */
    amount: paise('amount').notNull(),
    dueDate: date('due_date').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    unique('levies_building_key').on(table.buildingId, table.id),
    index('levies_sequence_index').on(table.buildingId, table.sequence),
  ],
);

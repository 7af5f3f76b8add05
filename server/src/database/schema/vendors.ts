import { boolean, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { buildings } from './buildings.ts';

export const vendors = pgTable(
  'vendors',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    name: text('name').notNull(),
    trade: text('trade').notNull(),
    phone: text('phone'),
    /** Hidden from the directory. The row stays because expenses and contracts refer to it. */
    archived: boolean('archived').notNull().default(false),
    version: integer('version').notNull().default(1),
  },
  table => [unique('vendors_building_key').on(table.buildingId, table.id)],
);

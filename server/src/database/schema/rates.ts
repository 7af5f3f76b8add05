import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings, flats } from './buildings.ts';

/** A rate applies from `effectiveMonth` until the next row with the same `flatId`. */
export const rates = pgTable(
  'rates',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    /** Null for the building's rate. */
    flatId: uuid('flat_id'),
    effectiveMonth: text('effective_month').notNull(),
    /** Null returns a flat to the building's rate. */
    amount: paise('amount'),
  },
  table => [
    unique('rates_month_key')
      .on(table.buildingId, table.flatId, table.effectiveMonth)
      .nullsNotDistinct(),
    referenceInBuilding('rates_flat_fk', [table.buildingId, table.flatId], flats).onDelete(
      'cascade',
    ),
  ],
);

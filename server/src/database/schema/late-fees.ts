import { date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { paise } from '../columns.ts';
import { buildings } from './buildings.ts';

/** The terms on which a month was assessed. They also apply if one of its payments is deleted later. */
export const lateFeeAssessments = pgTable(
  'late_fee_assessments',
  {
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    month: text('month').notNull(),
    assessedOn: date('assessed_on').notNull(),
    feeAmount: paise('fee_amount').notNull(),
  },
  table => [primaryKey({ columns: [table.buildingId, table.month] })],
);

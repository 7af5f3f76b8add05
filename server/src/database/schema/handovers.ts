import { bigint, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings } from './buildings.ts';
import { files } from './files.ts';
import { users } from './users.ts';

export const handovers = pgTable(
  'handovers',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    fromUserId: uuid('from_user_id')
      .notNull()
      .references(() => users.id),
    toUserId: uuid('to_user_id')
      .notNull()
      .references(() => users.id),
    reportFileId: uuid('report_file_id').notNull(),
    /** The corpus balance that the report states. */
    closingBalance: paise('closing_balance').notNull(),
    /** The last audit entry that the report covers, or 0. The next report starts after it. */
    lastAuditEntryId: bigint('last_audit_entry_id', { mode: 'number' }).notNull(),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    referenceInBuilding('handovers_file_fk', [table.buildingId, table.reportFileId], files),
    index('handovers_sequence_index').on(table.buildingId, table.sequence),
  ],
);

export type HandoverRow = typeof handovers.$inferSelect;

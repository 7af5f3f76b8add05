import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings } from './buildings.ts';
import { users } from './users.ts';

export const announcements = pgTable(
  'announcements',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    title: text('title').notNull(),
    body: text('body').notNull(),
    pinned: boolean('pinned').notNull().default(false),
    /** Counts changes of `title` and `body`. Pinning does not change it. */
    version: integer('version').notNull().default(1),
    createdBy: uuid('created_by')
      .notNull()
      .references(() => users.id),
    createdAt: instant('created_at').notNull(),
    editedAt: instant('edited_at'),
  },
  table => [
    unique('announcements_building_key').on(table.buildingId, table.id),
    index('announcements_sequence_index').on(table.buildingId, table.sequence),
    index('announcements_pinned_index').on(table.buildingId, table.pinned, table.sequence),
  ],
);

export const announcementReads = pgTable(
  'announcement_reads',
  {
    buildingId: uuid('building_id').notNull(),
    announcementId: uuid('announcement_id').notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
  },
  table => [
    primaryKey({ columns: [table.announcementId, table.userId] }),
    referenceInBuilding(
      'announcement_reads_announcement_fk',
      [table.buildingId, table.announcementId],
      announcements,
    ).onDelete('cascade'),
  ],
);

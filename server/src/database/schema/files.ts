import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { buildings } from './buildings.ts';
import { users } from './users.ts';

export const FILE_OWNER_TYPES = ['expense', 'contract', 'request', 'handover'] as const;
export const STORED_CONTENT_TYPES = ['image/jpeg', 'application/pdf'] as const;

export const files = pgTable(
  'files',
  {
    id: uuid('id').primaryKey(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    contentType: text('content_type', { enum: STORED_CONTENT_TYPES }).notNull(),
    byteCount: integer('byte_count').notNull(),
    uploadedBy: uuid('uploaded_by')
      .notNull()
      .references(() => users.id),
    /** The record whose readers may download the file. Without one, only the uploader may. */
    ownerType: text('owner_type', { enum: FILE_OWNER_TYPES }),
    ownerId: uuid('owner_id'),
    /** When the file was uploaded, attached or detached. */
    updatedAt: instant('updated_at').notNull(),
  },
  table => [
    unique('files_building_key').on(table.buildingId, table.id),
    index('files_owner_index').on(table.ownerId),
    index('files_unattached_index')
      .on(table.updatedAt)
      .where(sql`${table.ownerId} is null`),
  ],
);

export type FileRow = typeof files.$inferSelect;
export type FileOwnerType = (typeof FILE_OWNER_TYPES)[number];

import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { buildings } from './buildings.ts';
import { users } from './users.ts';

export const AUDIT_ENTITIES = [
  'payment',
  'expense',
  'income',
  'due',
  'rate',
  'levy',
  'reading',
  'water_bill',
  'settings',
  'flat',
  'membership',
  'contract',
  'vendor',
] as const;
export const AUDIT_ACTIONS = ['create', 'update', 'delete'] as const;

/** Never holds a phone number: an entry cannot be changed when an account is erased. */
export type AuditSnapshot = Record<string, string | number | boolean | null>;

/** Append-only: a trigger rejects updates and deletes. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    entity: text('entity', { enum: AUDIT_ENTITIES }).notNull(),
    entityId: uuid('entity_id').notNull(),
    action: text('action', { enum: AUDIT_ACTIONS }).notNull(),
    /** Null when a scheduled job made the change. */
    byUser: uuid('by_user').references(() => users.id),
    at: instant('at').notNull(),
    before: jsonb('before').$type<AuditSnapshot>(),
    after: jsonb('after').$type<AuditSnapshot>(),
  },
  table => [
    index('audit_entries_building_index').on(table.buildingId, table.id),
    index('audit_entries_type_index').on(table.buildingId, table.entity, table.id),
    index('audit_entries_user_index').on(table.buildingId, table.byUser, table.id),
    index('audit_entries_time_index').on(table.buildingId, table.at),
    index('audit_entries_entity_index').on(table.entityId),
  ],
);

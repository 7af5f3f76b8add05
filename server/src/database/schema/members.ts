import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings, flats } from './buildings.ts';
import { users } from './users.ts';

export const MEMBERSHIP_ROLES = ['admin', 'owner', 'tenant', 'resident', 'caretaker'] as const;
export const JOIN_CODE_ROLES = ['owner', 'tenant', 'caretaker'] as const;

export type MembershipRole = (typeof MEMBERSHIP_ROLES)[number];

export const memberships = pgTable(
  'memberships',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    flatId: uuid('flat_id'),
    role: text('role', { enum: MEMBERSHIP_ROLES }).notNull(),
    active: boolean('active').notNull().default(true),
    joinedAt: instant('joined_at').notNull(),
    endedAt: instant('ended_at'),
    /** An owner who joined while the flat list had another number for the flat. */
    isCoOwner: boolean('is_co_owner').notNull().default(false),
    /** The flat's earlier records are hidden from this member. Null hides none. */
    historyStartsAt: instant('history_starts_at'),
  },
  table => [
    referenceInBuilding('memberships_flat_fk', [table.buildingId, table.flatId], flats),
    index('memberships_user_index').on(table.userId),
    index('memberships_flat_id_index').on(table.flatId),
    index('memberships_flat_index').on(table.buildingId, table.flatId),
  ],
);

export const joinCodes = pgTable(
  'join_codes',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    flatId: uuid('flat_id'),
    role: text('role', { enum: JOIN_CODE_ROLES }).notNull(),
    code: text('code').notNull(),
    /** The only number that can redeem the code. Nobody can redeem a code without one. */
    phone: text('phone'),
    issuedBy: uuid('issued_by')
      .notNull()
      .references(() => users.id),
    expiresAt: instant('expires_at').notNull(),
    usedAt: instant('used_at'),
  },
  table => [
    referenceInBuilding('join_codes_flat_fk', [table.buildingId, table.flatId], flats),
    index('join_codes_phone_index').on(table.phone, table.code),
    index('join_codes_flat_index').on(table.buildingId, table.flatId),
  ],
);

import { sql } from 'drizzle-orm';
import { bigint, check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { flats } from './buildings.ts';
import { payments } from './ledger.ts';
import { users } from './users.ts';

export const CLAIM_STATES = ['pending', 'confirmed', 'rejected', 'withdrawn'] as const;

/** A claim is never edited and leaves `pending` once, so its state takes the role of a version. */
export const claims = pgTable(
  'claims',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Insertion order, for pagination. */
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id').notNull(),
    flatId: uuid('flat_id').notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    month: text('month').notNull(),
    amount: paise('amount').notNull(),
    ref: text('ref'),
    paidOn: date('paid_on').notNull(),
    state: text('state', { enum: CLAIM_STATES }).notNull().default('pending'),
    paymentId: uuid('payment_id'),
    rejectionReason: text('rejection_reason'),
    resolvedBy: uuid('resolved_by').references(() => users.id),
    resolvedAt: instant('resolved_at'),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    referenceInBuilding('claims_flat_fk', [table.buildingId, table.flatId], flats),
    referenceInBuilding('claims_payment_fk', [table.buildingId, table.paymentId], payments),
    check('claims_amount_check', sql`${table.amount} > 0`),
    check(
      'claims_payment_check',
      sql`(${table.state} = 'confirmed') = (${table.paymentId} is not null)`,
    ),
    index('claims_sequence_index').on(table.buildingId, table.sequence),
    index('claims_flat_index').on(table.flatId, table.sequence),
    index('claims_resolved_index').on(table.flatId, table.resolvedAt),
    index('claims_pending_index')
      .on(table.buildingId, table.flatId)
      .where(sql`${table.state} = 'pending'`),
  ],
);

import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, paise } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings, flats } from './buildings.ts';
import { levies } from './levies.ts';
import { users } from './users.ts';

export const DUE_KINDS = ['maintenance', 'water', 'late_fee', 'opening_balance', 'levy'] as const;
export const PAYMENT_KINDS = ['payment', 'opening_advance'] as const;
export const PAYMENT_METHODS = ['upi', 'cash', 'bank', 'cheque'] as const;

export const dues = pgTable(
  'dues',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id').notNull(),
    flatId: uuid('flat_id').notNull(),
    month: text('month').notNull(),
    kind: text('kind', { enum: DUE_KINDS }).notNull(),
    amount: paise('amount').notNull(),
    /** The sum of this due's allocations. */
    paidAmount: paise('paid_amount').notNull().default(0),
    waived: boolean('waived').notNull().default(false),
    remainingAmount: paise('remaining_amount')
      .notNull()
      .generatedAlwaysAs(sql`case when waived then 0 else amount - paid_amount end`),
    dueDate: date('due_date').notNull(),
    levyId: uuid('levy_id'),
    /** Set on a late fee that is waived and restored automatically, by the payments dated earlier. */
    assessedOn: date('assessed_on'),
    /** The amount when the month's late fees were assessed, if this due counted toward them. */
    assessedAmount: paise('assessed_amount'),
    /** An admin set a maintenance amount that differs from the rate, so repricing skips this due. */
    isAmountOverridden: boolean('is_amount_overridden').notNull().default(false),
    version: integer('version').notNull().default(1),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    unique('dues_building_key').on(table.buildingId, table.id),
    referenceInBuilding('dues_flat_fk', [table.buildingId, table.flatId], flats),
    referenceInBuilding('dues_levy_fk', [table.buildingId, table.levyId], levies),
    check('dues_paid_amount_check', sql`${table.paidAmount} between 0 and ${table.amount}`),
    check('dues_waived_check', sql`not ${table.waived} or ${table.paidAmount} = 0`),
    uniqueIndex('dues_maintenance_index')
      .on(table.flatId, table.month)
      .where(sql`${table.kind} = 'maintenance'`),
    uniqueIndex('dues_late_fee_index')
      .on(table.flatId, table.month)
      .where(sql`${table.kind} = 'late_fee'`),
    uniqueIndex('dues_opening_balance_index')
      .on(table.flatId)
      .where(sql`${table.kind} = 'opening_balance'`),
    index('dues_levy_index')
      .on(table.levyId)
      .where(sql`${table.levyId} is not null`),
    // A new month has no statistics, so an index that starts with `month` would be chosen to find
    // one flat's dues among all buildings. The predicate keeps foreign key checks from using it.
    index('dues_month_index')
      .on(table.buildingId, table.month)
      .where(sql`${table.month} is not null`),
    index('dues_flat_index').on(table.flatId, table.month),
    index('dues_deferred_index')
      .on(table.flatId, table.dueDate)
      .where(sql`${table.kind} in ('levy', 'water')`),
    index('dues_unpaid_index')
      .on(table.buildingId, table.flatId)
      .where(sql`${table.remainingAmount} > 0`),
  ],
);

export const payments = pgTable(
  'payments',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Insertion order, for allocation and pagination. */
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    buildingId: uuid('building_id').notNull(),
    flatId: uuid('flat_id').notNull(),
    /** An opening advance has no method or receipt, and is not income. */
    kind: text('kind', { enum: PAYMENT_KINDS }).notNull().default('payment'),
    month: text('month').notNull(),
    amount: paise('amount').notNull(),
    /** The sum of this payment's allocations. */
    allocatedAmount: paise('allocated_amount').notNull().default(0),
    /** The months of the dues that this payment is allocated to, oldest first. */
    coveredMonths: text('covered_months').array().notNull().default([]),
    advanceAmount: paise('advance_amount')
      .notNull()
      .generatedAlwaysAs(sql`case when deleted then 0 else amount - allocated_amount end`),
    /** The latest month that this payment can count toward. An advance counts toward any month. */
    lastPayableMonth: text('last_payable_month')
      .notNull()
      .generatedAlwaysAs(
        sql`case when allocated_amount < amount then '9999-12' else greatest(month, covered_months[cardinality(covered_months)]) end`,
      ),
    method: text('method', { enum: PAYMENT_METHODS }),
    ref: text('ref'),
    paidOn: date('paid_on').notNull(),
    receiptNumber: integer('receipt_number'),
    deleted: boolean('deleted').notNull().default(false),
    deletionReason: text('deletion_reason'),
    version: integer('version').notNull().default(1),
    createdBy: uuid('created_by')
      .notNull()
      .references(() => users.id),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    unique('payments_building_key').on(table.buildingId, table.id),
    unique('payments_receipt_key').on(table.receiptNumber, table.buildingId),
    referenceInBuilding('payments_flat_fk', [table.buildingId, table.flatId], flats),
    check(
      'payments_allocated_amount_check',
      sql`${table.allocatedAmount} between 0 and ${table.amount}`,
    ),
    check(
      'payments_receipt_check',
      sql`num_nonnulls(${table.method}, ${table.receiptNumber}) = case ${table.kind} when 'payment' then 2 else 0 end`,
    ),
    uniqueIndex('payments_opening_advance_index')
      .on(table.flatId)
      .where(sql`${table.kind} = 'opening_advance'`),
    index('payments_sequence_index').on(table.buildingId, table.sequence),
    // The predicate keeps foreign key checks from using it.
    index('payments_date_index')
      .on(table.buildingId, table.paidOn)
      .where(sql`${table.paidOn} is not null`),
    index('payments_flat_index').on(table.flatId, table.sequence),
    index('payments_payable_index').on(table.flatId, table.lastPayableMonth, table.paidOn),
    index('payments_ref_index')
      .on(table.buildingId, sql`lower(${table.ref})`)
      .where(sql`${table.ref} is not null`),
    index('payments_unallocated_index')
      .on(table.buildingId, table.flatId)
      .where(sql`${table.advanceAmount} > 0`),
  ],
);

export const allocations = pgTable(
  'allocations',
  {
    buildingId: uuid('building_id').notNull(),
    paymentId: uuid('payment_id').notNull(),
    dueId: uuid('due_id').notNull(),
    amount: paise('amount').notNull(),
  },
  table => [
    primaryKey({ columns: [table.paymentId, table.dueId] }),
    referenceInBuilding('allocations_payment_fk', [table.buildingId, table.paymentId], payments),
    referenceInBuilding('allocations_due_fk', [table.buildingId, table.dueId], dues),
    check('allocations_amount_check', sql`${table.amount} > 0`),
    index('allocations_due_index').on(table.dueId),
  ],
);

/** Totals by the month of the date paid, so that reads do not scan history. */
export const monthlyTotals = pgTable(
  'monthly_totals',
  {
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    month: text('month').notNull(),
    incomeAmount: paise('income_amount').notNull(),
    expenseAmount: paise('expense_amount').notNull(),
  },
  table => [primaryKey({ columns: [table.buildingId, table.month] })],
);

import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { referenceInBuilding } from '../references.ts';
import { buildings } from './buildings.ts';
import { expenses } from './expenses.ts';
import { incomeEntries } from './income.ts';
import { payments } from './ledger.ts';
import { users } from './users.ts';

/** A bank statement row that an admin confirmed. One that references no record is ignored. */
export const bankTransactions = pgTable(
  'bank_transactions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    buildingId: uuid('building_id')
      .notNull()
      .references(() => buildings.id),
    date: date('date').notNull(),
    fingerprint: text('fingerprint').notNull(),
    balanceFingerprint: text('balance_fingerprint'),
    hasReference: boolean('has_reference').notNull(),
    paymentId: uuid('payment_id'),
    expenseId: uuid('expense_id'),
    incomeId: uuid('income_id'),
    /** Hashed, because a UPI ID often contains a phone number. */
    payerUpiHash: text('payer_upi_hash'),
    payerNameHash: text('payer_name_hash'),
    createdBy: uuid('created_by')
      .notNull()
      .references(() => users.id),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    referenceInBuilding(
      'bank_transactions_payment_fk',
      [table.buildingId, table.paymentId],
      payments,
    ),
    referenceInBuilding(
      'bank_transactions_expense_fk',
      [table.buildingId, table.expenseId],
      expenses,
    ),
    referenceInBuilding(
      'bank_transactions_income_fk',
      [table.buildingId, table.incomeId],
      incomeEntries,
    ),
    check(
      'bank_transactions_record_check',
      sql`num_nonnulls(${table.paymentId}, ${table.expenseId}, ${table.incomeId}) <= 1`,
    ),
    index('bank_transactions_date_index').on(table.buildingId, table.date),
  ],
);

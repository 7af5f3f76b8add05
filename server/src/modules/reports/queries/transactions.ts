import { and, between, eq, getTableColumns, not, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../../../database/connection.ts';
import { blocks, flats } from '../../../database/schema/buildings.ts';
import { expenses } from '../../../database/schema/expenses.ts';
import { incomeEntries } from '../../../database/schema/income.ts';
import { payments } from '../../../database/schema/ledger.ts';
import { users } from '../../../database/schema/users.ts';
import { vendors } from '../../../database/schema/vendors.ts';
import { flatLabel } from '../../flats/queries.ts';
import type { ReportScope } from '../period.ts';

/** Selects the same range of rows from the payment, expense and income tables. */
export type TransactionFilter = (
  columns: Record<'id' | 'buildingId' | 'date', AnyPgColumn>,
) => SQL | undefined;

type Authored = { authorName: string | null };
export type ExpenseItem = typeof expenses.$inferSelect & Authored & { vendorName: string | null };
export type IncomeItem = typeof incomeEntries.$inferSelect & Authored;
export type PaymentItem = Authored & { flatLabel: string } & Pick<
    typeof payments.$inferSelect,
    | 'receiptNumber'
    | 'paidOn'
    | 'month'
    | 'method'
    | 'ref'
    | 'amount'
    | 'deleted'
    | 'deletionReason'
  >;

export function createDateFilter({
  buildingId,
  firstDate,
  lastDate,
}: ReportScope): TransactionFilter {
  return columns =>
    and(eq(columns.buildingId, buildingId), between(columns.date, firstDate, lastDate));
}

/** Excludes opening advances, which are not income. */
export function buildPaymentFilter(buildFilter: TransactionFilter): SQL | undefined {
  const { id, buildingId, paidOn, kind } = payments;
  return and(buildFilter({ id, buildingId, date: paidOn }), eq(kind, 'payment'));
}

/** Includes deleted payments, so that every receipt number is accounted for. */
export function listPaymentItems(
  executor: QueryExecutor,
  buildFilter: TransactionFilter,
): Promise<PaymentItem[]> {
  const { receiptNumber, paidOn, month, method, ref, amount, deleted, deletionReason } = payments;
  const fields = { receiptNumber, paidOn, month, method, ref, amount, deleted, deletionReason };

  return executor
    .select({ ...fields, flatLabel, authorName: users.name })
    .from(payments)
    .innerJoin(users, eq(users.id, payments.createdBy))
    .innerJoin(flats, eq(flats.id, payments.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(buildPaymentFilter(buildFilter))
    .orderBy(paidOn, receiptNumber);
}

export function listExpenseItems(
  executor: QueryExecutor,
  buildFilter: TransactionFilter,
): Promise<ExpenseItem[]> {
  return executor
    .select({ ...getTableColumns(expenses), vendorName: vendors.name, authorName: users.name })
    .from(expenses)
    .innerJoin(users, eq(users.id, expenses.createdBy))
    .leftJoin(vendors, eq(vendors.id, expenses.vendorId))
    .where(and(buildFilter(expenses), not(expenses.deleted)))
    .orderBy(expenses.date, expenses.sequence);
}

export function listIncomeItems(
  executor: QueryExecutor,
  buildFilter: TransactionFilter,
): Promise<IncomeItem[]> {
  return executor
    .select({ ...getTableColumns(incomeEntries), authorName: users.name })
    .from(incomeEntries)
    .innerJoin(users, eq(users.id, incomeEntries.createdBy))
    .where(and(buildFilter(incomeEntries), not(incomeEntries.deleted)))
    .orderBy(incomeEntries.date, incomeEntries.sequence);
}

import { and, count, eq, not, sql } from 'drizzle-orm';
import { sumBy } from '../../common/arrays.ts';
import type { Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { payments } from '../../database/schema/ledger.ts';
import { sumPaise } from '../../database/sql.ts';
import {
  buildPaymentFilter,
  listExpenseItems,
  listIncomeItems,
  listPaymentItems,
  type ExpenseItem,
  type IncomeItem,
  type PaymentItem,
  type TransactionFilter,
} from '../reports/queries/transactions.ts';

export const MAX_ITEMIZED_TRANSACTION_COUNT = 5_000;

/** The records entered since the previous handover, whatever their dates. */
export interface TermTransactions {
  transactionCount: number;
  paymentTotals: { month: Month; paymentCount: number; amount: number }[];
  /** Null past `MAX_ITEMIZED_TRANSACTION_COUNT`. */
  payments: PaymentItem[] | null;
  expenses: ExpenseItem[];
  incomeEntries: IncomeItem[];
}

function createEnteredAfterFilter(buildingId: string, auditEntryId: number): TransactionFilter {
  const createdIds = sql`
    select entity_id from audit_entries
    where audit_entries.building_id = ${buildingId} and audit_entries.id > ${auditEntryId}
      and action = 'create'
  `;
  return columns =>
    and(
      eq(columns.buildingId, buildingId),
      sql`${columns.id} in (${createdIds})`.if(auditEntryId > 0),
    );
}

export async function loadTermTransactions(
  executor: QueryExecutor,
  buildingId: string,
  previousAuditEntryId: number,
): Promise<TermTransactions> {
  const filter = createEnteredAfterFilter(buildingId, previousAuditEntryId);
  const month = sql<Month>`to_char(${payments.paidOn}, 'YYYY-MM')`;

  const paymentTotals = await executor
    .select({ month, paymentCount: count(), amount: sumPaise(payments.amount) })
    .from(payments)
    .where(and(buildPaymentFilter(filter), not(payments.deleted)))
    .groupBy(month)
    .orderBy(month);
  const expenses = await listExpenseItems(executor, filter);
  const incomeEntries = await listIncomeItems(executor, filter);

  const paymentCount = sumBy(paymentTotals, totals => totals.paymentCount);
  const transactionCount = paymentCount + expenses.length + incomeEntries.length;
  const isItemized = transactionCount <= MAX_ITEMIZED_TRANSACTION_COUNT;

  return {
    transactionCount,
    paymentTotals,
    payments: isItemized ? await listPaymentItems(executor, filter) : null,
    expenses,
    incomeEntries,
  };
}

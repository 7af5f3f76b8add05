import type { Instant } from '../../common/calendar.ts';
import type { Transaction } from '../../database/connection.ts';
import type { YearlyFinancesQuery } from '../finances/schemas.ts';
import { formatChargeName } from '../reports/labels.ts';
import { loadYearlyReport } from '../reports/load-report.ts';
import { listLevyItems } from '../reports/queries/records.ts';
import {
  createDateFilter,
  listExpenseItems,
  listIncomeItems,
  listPaymentItems,
} from '../reports/queries/transactions.ts';
import { buildChangeTable } from '../reports/tables/change-tables.ts';
import { buildAdvanceTable, buildOwedTable } from '../reports/tables/flat-tables.ts';
import { buildLevyTable } from '../reports/tables/record-tables.ts';
import { buildTable, defineColumn, type Table } from '../reports/tables/table.ts';
import {
  buildExpenseTable,
  buildIncomeTable,
  buildPaymentTable,
  buildVoidReceiptTable,
} from '../reports/tables/transaction-tables.ts';
import { buildMonthBalanceTable } from '../reports/tables/year-tables.ts';
import { listDueItems, type DueItem } from './queries.ts';

function buildDueTable(dues: DueItem[]): Table {
  return buildTable('Dues', dues, [
    defineColumn('Month', 'month', due => due.month),
    defineColumn('Flat', 'text', due => due.flatLabel),
    defineColumn('Charge', 'text', formatChargeName),
    defineColumn('Due date', 'date', due => due.dueDate),
    defineColumn('Charged', 'amount', due => (due.waived ? null : due.amount)),
    defineColumn('Waived', 'amount', due => (due.waived ? due.amount : null)),
  ]);
}

/** One table per worksheet. */
export async function buildYearTables(
  snapshot: Transaction,
  query: YearlyFinancesQuery,
  now: Instant,
): Promise<Table[]> {
  const { scope, summary, flats, corrections } = await loadYearlyReport(snapshot, query, now);
  const dateFilter = createDateFilter(scope);
  const payments = await listPaymentItems(snapshot, dateFilter);

  return [
    buildMonthBalanceTable(summary),
    buildPaymentTable(payments),
    buildIncomeTable(await listIncomeItems(snapshot, dateFilter)),
    buildExpenseTable(await listExpenseItems(snapshot, dateFilter)),
    buildDueTable(await listDueItems(snapshot, scope)),
    buildOwedTable(flats),
    buildAdvanceTable(flats),
    buildLevyTable(await listLevyItems(snapshot, scope)),
    buildVoidReceiptTable(payments),
    buildChangeTable('Corrections', corrections),
  ];
}

import { sumBy } from '../../../common/arrays.ts';
import type { Month } from '../../../common/calendar.ts';
import { formatFinancialYear } from '../../../common/formatting.ts';
import type { CategoryTotal } from '../queries/totals.ts';
import type { ReportSummary } from '../schemas.ts';
import { buildTable, defineColumn, type Table } from './table.ts';

interface Categories<Key extends string> {
  keys: readonly Key[];
  labels: Record<Key, string>;
  totals: CategoryTotal<Key>[];
}

function sumTotals(
  totals: CategoryTotal<string>[],
  keys: readonly string[],
  month?: Month,
): number {
  const matches = totals.filter(
    total => keys.includes(total.key) && (!month || total.month === month),
  );
  return sumBy(matches, total => total.amount);
}

export function buildMonthBalanceTable({ openingBalance, months }: ReportSummary): Table {
  const rows = months.map((totals, index) => {
    const earlierNetAmount = sumBy(
      months.slice(0, index),
      earlier => earlier.incomeAmount - earlier.expenseAmount,
    );
    return { ...totals, openingBalance: openingBalance + earlierNetAmount };
  });

  return buildTable('Receipts and payments', rows, [
    defineColumn('Month', 'month', row => row.month),
    defineColumn('Opening', 'balance', row => row.openingBalance),
    defineColumn('Income', 'amount', row => row.incomeAmount),
    defineColumn('Expenses', 'amount', row => row.expenseAmount),
    defineColumn(
      'Closing',
      'balance',
      row => row.openingBalance + row.incomeAmount - row.expenseAmount,
    ),
  ]);
}

/** One row per month and one column per category that has an amount. */
export function buildCategoryTable<Key extends string>(
  title: string,
  { keys, labels, totals }: Categories<Key>,
  months: Month[],
): Table {
  const usedKeys = keys.filter(key => sumTotals(totals, [key]) > 0);

  return buildTable(title, usedKeys.length > 0 ? months : [], [
    defineColumn('Month', 'month', month => month),
    ...usedKeys.map(key =>
      defineColumn(
        labels[key],
        'amount',
        (month: Month) => sumTotals(totals, [key], month) || null,
      ),
    ),
    defineColumn('Total', 'amount', month => sumTotals(totals, keys, month)),
  ]);
}

export function buildComparisonTable<Key extends string>(
  title: string,
  { keys, labels, totals }: Categories<Key>,
  previous: { year: number; totals: CategoryTotal<Key>[] },
): Table {
  const rows = keys
    .map(key => ({
      label: labels[key],
      amount: sumTotals(totals, [key]),
      previousAmount: sumTotals(previous.totals, [key]),
    }))
    .filter(row => row.amount > 0 || row.previousAmount > 0);

  return buildTable(title, rows, [
    defineColumn('Category', 'text', row => row.label),
    defineColumn(formatFinancialYear(previous.year + 1), 'amount', row => row.amount),
    defineColumn(formatFinancialYear(previous.year), 'amount', row => row.previousAmount),
    defineColumn('Change', 'amount', row => row.amount - row.previousAmount),
  ]);
}

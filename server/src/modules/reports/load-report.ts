import { sumBy } from '../../common/arrays.ts';
import { addMonths, getCalendarDate, listMonths, type Instant } from '../../common/calendar.ts';
import type { Transaction } from '../../database/connection.ts';
import type { BuildingRow } from '../../database/schema/buildings.ts';
import { EXPENSE_CATEGORIES } from '../../database/schema/expenses.ts';
import type { AuditEntry } from '../audit/schemas.ts';
import { getBlock } from '../blocks/queries.ts';
import { getBuilding } from '../buildings/queries.ts';
import { getFinances } from '../finances/queries.ts';
import type { MonthTotals, YearlyFinancesQuery } from '../finances/schemas.ts';
import { getPeriod, getYearRange, type MonthRange, type ReportScope } from './period.ts';
import { listCorrections } from './queries/changes.ts';
import {
  listFlatPositions,
  summarizePositions,
  type FlatPosition,
} from './queries/flat-positions.ts';
import { getPeriodTotals, type PeriodTotals } from './queries/totals.ts';
import {
  INCOME_KINDS,
  INCOME_METHODS,
  type MonthlyReportQuery,
  type ReportSummary,
} from './schemas.ts';

/** The figures of one period, shared by its summary, its PDF and its workbook. */
export interface Report {
  building: BuildingRow;
  blockName: string | null;
  scope: ReportScope;
  summary: ReportSummary;
  totals: PeriodTotals;
  flats: FlatPosition[];
  corrections: AuditEntry[];
}

function sumAmounts(rows: { amount: number }[]): number {
  return sumBy(rows, row => row.amount);
}

/** Largest first. Omits a key without an amount. */
function sumByKey<Row extends { amount: number }, Key>(
  rows: Row[],
  keys: readonly Key[],
  getKey: (row: Row) => Key,
): { key: Key; amount: number }[] {
  return keys
    .map(key => ({ key, amount: sumAmounts(rows.filter(row => getKey(row) === key)) }))
    .filter(total => total.amount > 0)
    .sort((first, second) => second.amount - first.amount);
}

function sumByMonth({ income, expenses }: PeriodTotals, range: MonthRange): MonthTotals[] {
  return listMonths(range.firstMonth, range.lastMonth).map(month => ({
    month,
    incomeAmount: sumAmounts(income.filter(total => total.month === month)),
    expenseAmount: sumAmounts(expenses.filter(total => total.month === month)),
  }));
}

async function loadReport(
  snapshot: Transaction,
  { buildingId, blockId, ...range }: MonthRange & Pick<ReportScope, 'buildingId' | 'blockId'>,
  now: Instant,
): Promise<Report> {
  const building = await getBuilding(snapshot, buildingId);
  const blockName = blockId ? (await getBlock(snapshot, buildingId, blockId)).name : null;
  const period = getPeriod(range, building.startMonth, getCalendarDate(now));
  const scope = { ...period, buildingId, blockId };

  const previousFinances = await getFinances(snapshot, buildingId, addMonths(scope.firstMonth, -1));
  const finances = await getFinances(snapshot, buildingId, scope.lastMonth);
  const totals = await getPeriodTotals(snapshot, scope);
  const flats = await listFlatPositions(snapshot, scope);
  const corrections = await listCorrections(snapshot, scope);

  const recentMonths = finances.recentMonths.filter(({ month }) => month >= building.startMonth);
  const summary = {
    asOfDate: scope.lastDate,
    openingBalance: previousFinances.closingBalance,
    incomeAmount: sumAmounts(totals.income),
    expenseAmount: sumAmounts(totals.expenses),
    closingBalance: finances.closingBalance,
    incomeByKind: sumByKey(totals.income, INCOME_KINDS, total => total.key),
    incomeByMethod: sumByKey(totals.income, INCOME_METHODS, total => total.method),
    expensesByCategory: sumByKey(totals.expenses, EXPENSE_CATEGORIES, total => total.key),
    months: range.firstMonth === range.lastMonth ? recentMonths : sumByMonth(totals, scope),
    collection: summarizePositions(flats),
    correctionCount: corrections.length,
  };

  return { building, blockName, scope, summary, totals, flats, corrections };
}

export function loadMonthlyReport(
  snapshot: Transaction,
  { buildingId, blockId, month }: MonthlyReportQuery,
  now: Instant,
): Promise<Report> {
  return loadReport(snapshot, { buildingId, blockId, firstMonth: month, lastMonth: month }, now);
}

export function loadYearlyReport(
  snapshot: Transaction,
  { buildingId, year }: YearlyFinancesQuery,
  now: Instant,
): Promise<Report> {
  return loadReport(snapshot, { buildingId, ...getYearRange(year) }, now);
}

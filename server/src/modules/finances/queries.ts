import { eq, sql } from 'drizzle-orm';
import { sumBy } from '../../common/arrays.ts';
import { addMonths, listMonths, type Month } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { monthlyTotals } from '../../database/schema/ledger.ts';
import { memoizeQuery } from '../../database/sql.ts';
import type { Finances, MonthTotals, YearlyFinances, YearlyFinancesQuery } from './schemas.ts';

interface Books {
  startMonth: Month;
  corpusOpening: number;
  allTotals: MonthTotals[];
}

const RECENT_MONTH_COUNT = 6;

const getTotalsQuery = memoizeQuery(executor =>
  executor
    .select({
      corpusOpening: buildings.corpusOpening,
      startMonth: buildings.startMonth,
      totals: {
        month: monthlyTotals.month,
        incomeAmount: monthlyTotals.incomeAmount,
        expenseAmount: monthlyTotals.expenseAmount,
      },
    })
    .from(buildings)
    .leftJoin(monthlyTotals, eq(monthlyTotals.buildingId, buildings.id))
    .where(eq(buildings.id, sql.placeholder('buildingId')))
    .prepare('list_monthly_totals'),
);

function sumNetAmount(totals: MonthTotals[]): number {
  return sumBy(totals, ({ incomeAmount, expenseAmount }) => incomeAmount - expenseAmount);
}

function getMonthTotals(allTotals: MonthTotals[], month: Month): MonthTotals {
  const monthTotals = allTotals.find(totals => totals.month === month);
  return monthTotals ?? { month, incomeAmount: 0, expenseAmount: 0 };
}

async function loadBooks(executor: QueryExecutor, buildingId: string): Promise<Books> {
  const rows = await getTotalsQuery(executor).execute({ buildingId });
  if (!rows[0]) {
    throw new NotFoundError('Building', buildingId);
  }
  const { startMonth, corpusOpening } = rows[0];
  return { startMonth, corpusOpening, allTotals: rows.flatMap(row => row.totals ?? []) };
}

function calculateClosingBalance({ corpusOpening, allTotals }: Books, month: Month): number {
  return corpusOpening + sumNetAmount(allTotals.filter(totals => totals.month <= month));
}

export async function getFinances(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<Finances> {
  const books = await loadBooks(executor, buildingId);
  const { corpusOpening, allTotals } = books;
  const recentMonths = listMonths(addMonths(month, 1 - RECENT_MONTH_COUNT), month);

  return {
    ...getMonthTotals(allTotals, month),
    corpusBalance: corpusOpening + sumNetAmount(allTotals),
    closingBalance: calculateClosingBalance(books, month),
    recentMonths: recentMonths.map(recentMonth => getMonthTotals(allTotals, recentMonth)),
  };
}

export async function getYearlyFinances(
  executor: QueryExecutor,
  { buildingId, year }: YearlyFinancesQuery,
  currentMonth: Month,
): Promise<YearlyFinances> {
  const books = await loadBooks(executor, buildingId);
  const [firstMonth, lastMonth] = [`${year}-04`, `${year + 1}-03`];
  const months = listMonths(firstMonth, lastMonth)
    .filter(month => month >= books.startMonth && month <= currentMonth)
    .map(month => ({
      ...getMonthTotals(books.allTotals, month),
      closingBalance: calculateClosingBalance(books, month),
    }));

  return {
    openingBalance: calculateClosingBalance(books, addMonths(firstMonth, -1)),
    incomeAmount: sumBy(months, totals => totals.incomeAmount),
    expenseAmount: sumBy(months, totals => totals.expenseAmount),
    closingBalance: calculateClosingBalance(books, lastMonth),
    months: months.reverse(),
  };
}

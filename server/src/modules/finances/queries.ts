import { between, eq, lt, sql } from 'drizzle-orm';
import { sumBy } from '../../common/arrays.ts';
import { addMonths, listMonths, type Month } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { monthlyTotals } from '../../database/schema/ledger.ts';
import { memoizeQuery, sumPaise } from '../../database/sql.ts';
import type { Finances, MonthTotals, YearlyFinances, YearlyFinancesQuery } from './schemas.ts';

/** A building's books for a period of months. */
interface Books {
  startMonth: Month;
  corpusBalance: number;
  openingBalance: number;
  periodTotals: MonthTotals[];
}

const RECENT_MONTH_COUNT = 6;

const getBooksQuery = memoizeQuery(executor => {
  const { month, incomeAmount, expenseAmount } = monthlyTotals;
  const netAmount = sql`${incomeAmount} - ${expenseAmount}`;
  const firstMonth = sql.placeholder('firstMonth');

  return executor
    .select({
      startMonth: buildings.startMonth,
      corpusBalance: sql`${buildings.corpusOpening} + ${sumPaise(netAmount)}`.mapWith(Number),
      openingBalance:
        sql`${buildings.corpusOpening} + ${sumPaise(netAmount, lt(month, firstMonth))}`.mapWith(
          Number,
        ),
      periodTotals: sql<MonthTotals[]>`coalesce(
        json_agg(
          json_build_object('month', ${month}, 'incomeAmount', ${incomeAmount}, 'expenseAmount', ${expenseAmount})
        ) filter (where ${between(month, firstMonth, sql.placeholder('lastMonth'))}),
        '[]'
      )`,
    })
    .from(buildings)
    .leftJoin(monthlyTotals, eq(monthlyTotals.buildingId, buildings.id))
    .where(eq(buildings.id, sql.placeholder('buildingId')))
    .groupBy(buildings.id)
    .prepare('get_books');
});

function sumNetAmount(totals: MonthTotals[]): number {
  return sumBy(totals, ({ incomeAmount, expenseAmount }) => incomeAmount - expenseAmount);
}

function getMonthTotals({ periodTotals }: Books, month: Month): MonthTotals {
  const monthTotals = periodTotals.find(totals => totals.month === month);
  return monthTotals ?? { month, incomeAmount: 0, expenseAmount: 0 };
}

async function loadBooks(
  executor: QueryExecutor,
  period: { buildingId: string; firstMonth: Month; lastMonth: Month },
): Promise<Books> {
  const [books] = await getBooksQuery(executor).execute(period);
  if (!books) {
    throw new NotFoundError('Building', period.buildingId);
  }
  return books;
}

function calculateClosingBalance({ openingBalance, periodTotals }: Books, month: Month): number {
  return openingBalance + sumNetAmount(periodTotals.filter(totals => totals.month <= month));
}

export async function getFinances(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<Finances> {
  const firstMonth = addMonths(month, 1 - RECENT_MONTH_COUNT);
  const books = await loadBooks(executor, { buildingId, firstMonth, lastMonth: month });

  return {
    ...getMonthTotals(books, month),
    corpusBalance: books.corpusBalance,
    closingBalance: calculateClosingBalance(books, month),
    recentMonths: listMonths(firstMonth, month).map(recentMonth =>
      getMonthTotals(books, recentMonth),
    ),
  };
}

export async function getYearlyFinances(
  executor: QueryExecutor,
  { buildingId, year }: YearlyFinancesQuery,
  currentMonth: Month,
): Promise<YearlyFinances> {
  const [firstMonth, lastMonth] = [`${year}-04`, `${year + 1}-03`];
  const books = await loadBooks(executor, { buildingId, firstMonth, lastMonth });
  const months = listMonths(firstMonth, lastMonth)
    .filter(month => month >= books.startMonth && month <= currentMonth)
    .map(month => ({
      ...getMonthTotals(books, month),
      closingBalance: calculateClosingBalance(books, month),
    }));

  return {
    openingBalance: books.openingBalance,
    incomeAmount: sumBy(months, totals => totals.incomeAmount),
    expenseAmount: sumBy(months, totals => totals.expenseAmount),
    closingBalance: calculateClosingBalance(books, lastMonth),
    months: months.reverse(),
  };
}

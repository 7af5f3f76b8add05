import { eq, sql } from 'drizzle-orm';
import { sumBy } from '../../common/arrays.ts';
import { addMonths, listMonths, type Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { monthlyTotals } from '../../database/schema/ledger.ts';
import { memoizeQuery } from '../../database/sql.ts';
import type { Finances, MonthTotals } from './schemas.ts';

const RECENT_MONTH_COUNT = 6;

const getTotalsQuery = memoizeQuery(executor =>
  executor
    .select({
      corpusOpening: buildings.corpusOpening,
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

export async function getFinances(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<Finances> {
  const rows = await getTotalsQuery(executor).execute({ buildingId });
  const corpusOpening = rows[0]?.corpusOpening ?? 0;
  const allTotals = rows.flatMap(row => row.totals ?? []);
  const totalsThroughMonth = allTotals.filter(totals => totals.month <= month);
  const recentMonths = listMonths(addMonths(month, 1 - RECENT_MONTH_COUNT), month);

  return {
    ...getMonthTotals(allTotals, month),
    corpusBalance: corpusOpening + sumNetAmount(allTotals),
    closingBalance: corpusOpening + sumNetAmount(totalsThroughMonth),
    recentMonths: recentMonths.map(recentMonth => getMonthTotals(allTotals, recentMonth)),
  };
}

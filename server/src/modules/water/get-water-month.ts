import { and, between, count, eq, not } from 'drizzle-orm';
import {
  addMonths,
  getCalendarMonth,
  getDateInMonth,
  getLastDateOfMonth,
  type Instant,
  type Month,
} from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import type { BuildingRow } from '../../database/schema/buildings.ts';
import { expenses } from '../../database/schema/expenses.ts';
import { getOnlyRow, sumPaise } from '../../database/sql.ts';
import { getBuilding } from '../buildings/queries.ts';
import { listFlatReadings } from '../readings/list-flat-readings.ts';
import { listPostedMonths } from '../readings/queries.ts';
import { findPostedBill } from './queries.ts';
import { assertBillableMonth } from './rules.ts';
import type { WaterMonth, WaterMonthQuery } from './schemas.ts';
import { getWaterSettings } from './water-settings.ts';

/** The previous month until it or the current month is posted. */
async function determineDefaultMonth(
  executor: QueryExecutor,
  building: BuildingRow,
  now: Instant,
): Promise<Month> {
  const currentMonth = getCalendarMonth(now);
  const previousMonth = addMonths(currentMonth, -1);
  const postedMonths = await listPostedMonths(executor, building.id, [previousMonth, currentMonth]);
  return previousMonth >= building.startMonth && postedMonths.length === 0
    ? previousMonth
    : currentMonth;
}

async function sumWaterExpenses(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<Pick<WaterMonth, 'expenseAmount' | 'expenseCount'>> {
  const rows = await executor
    .select({ expenseAmount: sumPaise(expenses.amount), expenseCount: count() })
    .from(expenses)
    .where(
      and(
        eq(expenses.buildingId, buildingId),
        between(expenses.date, getDateInMonth(month, 1), getLastDateOfMonth(month)),
        eq(expenses.category, 'water'),
        not(expenses.deleted),
      ),
    );
  return getOnlyRow(rows);
}

export async function getWaterMonth(
  executor: QueryExecutor,
  query: WaterMonthQuery,
  now: Instant,
): Promise<WaterMonth> {
  const building = await getBuilding(executor, query.buildingId);
  const month = query.month ?? (await determineDefaultMonth(executor, building, now));
  assertBillableMonth(month, building.startMonth, now);

  const [settings, expenseTotals, bill, flats] = await Promise.all([
    getWaterSettings(executor, building.id),
    sumWaterExpenses(executor, building.id, month),
    findPostedBill(executor, building.id, month),
    listFlatReadings(executor, building.id, month),
  ]);
  return { month, ...settings, ...expenseTotals, bill, flats };
}

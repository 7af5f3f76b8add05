import { and, count, countDistinct, eq, lt, min, sql } from 'drizzle-orm';
import type { CalendarDate, Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { dues } from '../../database/schema/ledger.ts';
import { getOnlyRow, memoizeQuery, sumPaise } from '../../database/sql.ts';
import { unpaidDueFilter } from '../dues/queries.ts';
import type { CollectionSummary, OverdueSummary } from './schemas.ts';

const buildingFilter = eq(dues.buildingId, sql.placeholder('buildingId'));

const getCollectionQuery = memoizeQuery(executor => {
  const flatTotals = executor
    .select({
      paidAmount: sumPaise(dues.paidAmount).as('paid_amount'),
      remainingAmount: sumPaise(dues.remainingAmount).as('remaining_amount'),
    })
    .from(dues)
    .where(and(buildingFilter, eq(dues.month, sql.placeholder('month'))))
    .groupBy(dues.flatId)
    .as('flat_totals');

  return executor
    .select({
      collectedAmount: sumPaise(flatTotals.paidAmount),
      pendingAmount: sumPaise(flatTotals.remainingAmount),
      flatCount: count(),
      paidFlatCount: sql`count(*) filter (where ${flatTotals.remainingAmount} = 0)`.mapWith(Number),
    })
    .from(flatTotals)
    .prepare('get_collection_summary');
});

const getOverdueQuery = memoizeQuery(executor =>
  executor
    .select({
      flatCount: countDistinct(dues.flatId),
      amount: sumPaise(dues.remainingAmount),
      oldestMonth: min(dues.month),
    })
    .from(dues)
    .where(and(buildingFilter, unpaidDueFilter, lt(dues.dueDate, sql.placeholder('today'))))
    .prepare('get_overdue_summary'),
);

export async function getCollectionSummary(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<CollectionSummary> {
  return getOnlyRow(await getCollectionQuery(executor).execute({ buildingId, month }));
}

export async function getOverdueSummary(
  executor: QueryExecutor,
  buildingId: string,
  today: CalendarDate,
): Promise<OverdueSummary> {
  return getOnlyRow(await getOverdueQuery(executor).execute({ buildingId, today }));
}

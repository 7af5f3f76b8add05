import { sql } from 'drizzle-orm';
import type { Month } from '../../../common/calendar.ts';
import type { QueryExecutor } from '../../../database/connection.ts';
import type { ReportScope } from '../period.ts';
import type { ExpenseCategory, IncomeKind, IncomeMethod } from '../schemas.ts';

export type CategoryTotal<Key extends string> = { month: Month; key: Key; amount: number };
export type IncomeTotal = CategoryTotal<IncomeKind> & { method: IncomeMethod };

export interface PeriodTotals {
  income: IncomeTotal[];
  expenses: CategoryTotal<ExpenseCategory>[];
}

/**
 * A payment takes the kinds of the dues that it covers through the month of its date. The rest is
 * `advance`, and stays so when it is allocated to later dues.
 */
async function listIncomeTotals(
  executor: QueryExecutor,
  { buildingId, firstDate, lastDate }: ReportScope,
): Promise<IncomeTotal[]> {
  const paymentFilter = sql`payments.building_id = ${buildingId} and payments.kind = 'payment'
    and paid_on between ${firstDate} and ${lastDate}`;

  const { rows } = await executor.execute<IncomeTotal>(sql`
    with parts (date, key, method, amount) as (
      select paid_on,
        case when dues.month <= to_char(paid_on, 'YYYY-MM') then dues.kind else 'advance' end,
        method, allocations.amount
      from payments
      join allocations on allocations.payment_id = payments.id
      join dues on dues.id = allocations.due_id
      where ${paymentFilter}
      union all
      select paid_on, 'advance', method, advance_amount from payments
      where ${paymentFilter} and advance_amount > 0
      union all
      select date, category, coalesce(method, 'unspecified'), amount from income_entries
      where building_id = ${buildingId} and date between ${firstDate} and ${lastDate} and not deleted
    )
    select to_char(date, 'YYYY-MM') as month, key, method, sum(amount)::float8 as amount
    from parts
    group by month, key, method
  `);
  return rows;
}

export async function getPeriodTotals(
  executor: QueryExecutor,
  scope: ReportScope,
): Promise<PeriodTotals> {
  const { buildingId, firstDate, lastDate } = scope;
  const { rows: expenses } = await executor.execute<CategoryTotal<ExpenseCategory>>(sql`
    select to_char(date, 'YYYY-MM') as month, category as key, sum(amount)::float8 as amount
    from expenses
    where building_id = ${buildingId} and date between ${firstDate} and ${lastDate} and not deleted
    group by month, key
  `);

  return { income: await listIncomeTotals(executor, scope), expenses };
}

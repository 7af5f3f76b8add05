import { sql } from 'drizzle-orm';
import { groupBy, sumBy } from '../../common/arrays.ts';
import { getMonthOfDate, type CalendarDate } from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { monthlyTotals } from '../../database/schema/ledger.ts';

/** Amounts are signed: an edit subtracts the old record and adds the new one. */
interface TotalsChange {
  date: CalendarDate;
  incomeAmount?: number;
  expenseAmount?: number;
}

/** The only writer of `monthlyTotals`. Every change to income or expenses must call it. */
export async function adjustMonthlyTotals(
  { transaction, building }: WriteContext,
  changes: TotalsChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }

  const changesByMonth = groupBy(changes, change => getMonthOfDate(change.date));
  const rows = [...changesByMonth].map(([month, monthChanges]) => ({
    buildingId: building.id,
    month,
    incomeAmount: sumBy(monthChanges, change => change.incomeAmount ?? 0),
    expenseAmount: sumBy(monthChanges, change => change.expenseAmount ?? 0),
  }));

  await transaction
    .insert(monthlyTotals)
    .values(rows)
    .onConflictDoUpdate({
      target: [monthlyTotals.buildingId, monthlyTotals.month],
      set: {
        incomeAmount: sql`${monthlyTotals.incomeAmount} + excluded.income_amount`,
        expenseAmount: sql`${monthlyTotals.expenseAmount} + excluded.expense_amount`,
      },
    });
}

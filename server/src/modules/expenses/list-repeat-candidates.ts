import {
  addMonths,
  getLastDateOfMonth,
  getMonthOfDate,
  type CalendarDate,
  type Month,
} from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { matchSimilarExpenses } from './match-similar-expenses.ts';
import { getRepeatedExpenseIds, listMonthExpenses } from './queries.ts';
import type { Expense, ExpenseCategory, RepeatCandidate, RepeatStatus } from './schemas.ts';

const MONTHLY_CATEGORIES: ExpenseCategory[] = ['salary', 'electricity'];

/** The same day in `month`, limited to the end of that month and to `today`. */
function suggestDate(sourceDate: CalendarDate, month: Month, today: CalendarDate): CalendarDate {
  const sameDay = sourceDate.replace(getMonthOfDate(sourceDate), month);
  const lastDate = month === getMonthOfDate(today) ? today : getLastDateOfMonth(month);
  return sameDay < lastDate ? sameDay : lastDate;
}

/** Lists the expenses of the month before `month`, oldest first. A future month has none. */
export async function listRepeatCandidates(
  executor: QueryExecutor,
  { buildingId, month }: { buildingId: string; month: Month },
  today: CalendarDate,
): Promise<RepeatCandidate[]> {
  if (month > getMonthOfDate(today)) {
    return [];
  }

  const sources = (
    await listMonthExpenses(executor, buildingId, addMonths(month, -1))
  ).toReversed();
  const sourceIds = sources.map(source => source.id);
  const repeatedIds = await getRepeatedExpenseIds(executor, sourceIds);
  const monthExpenses = await listMonthExpenses(executor, buildingId, month);
  const matchedIds = matchSimilarExpenses(
    sources.filter(source => !repeatedIds.has(source.id)),
    monthExpenses.filter(expense => !expense.repeatedFromId),
  );

  function getStatus(source: Expense): RepeatStatus {
    if (repeatedIds.has(source.id)) {
      return 'repeated';
    }
    if (matchedIds.has(source.id)) {
      return 'similar_recorded';
    }
    const isRegular =
      MONTHLY_CATEGORIES.includes(source.category) || source.repeatedFromId !== null;
    return isRegular ? 'regular' : 'occasional';
  }

  return sources.map(source => ({
    expense: source,
    status: getStatus(source),
    suggestedDate: suggestDate(source.date, month, today),
  }));
}

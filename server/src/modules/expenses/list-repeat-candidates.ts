import {
  addMonths,
  getLastDateOfMonth,
  getMonthOfDate,
  type CalendarDate,
  type Month,
} from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { getRepeatedExpenseIds, listMonthExpenses } from './queries.ts';
import type { Expense, ExpenseCategory, RepeatCandidate, RepeatStatus } from './schemas.ts';

const MONTHLY_CATEGORIES: ExpenseCategory[] = ['salary', 'electricity'];

/** Two expenses are similar if they share a key: the category, with the amount or with the vendor and note. */
function buildSimilarityKeys({ category, vendorId, note, amount }: Expense): string[] {
  return [
    JSON.stringify([category, amount]),
    JSON.stringify([category, vendorId, note?.toLowerCase()]),
  ];
}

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

  const sources = await listMonthExpenses(executor, buildingId, addMonths(month, -1));
  const sourceIds = sources.map(source => source.id);
  const repeatedIds = await getRepeatedExpenseIds(executor, sourceIds);
  const monthExpenses = await listMonthExpenses(executor, buildingId, month);
  const recordedKeys = new Set(
    monthExpenses.filter(expense => !expense.repeatedFromId).flatMap(buildSimilarityKeys),
  );

  function getStatus(source: Expense): RepeatStatus {
    if (repeatedIds.has(source.id)) {
      return 'repeated';
    }
    if (buildSimilarityKeys(source).some(key => recordedKeys.has(key))) {
      return 'similar_recorded';
    }
    const isRegular =
      MONTHLY_CATEGORIES.includes(source.category) || source.repeatedFromId !== null;
    return isRegular ? 'regular' : 'occasional';
  }

  return sources.toReversed().map(source => ({
    expense: source,
    status: getStatus(source),
    suggestedDate: suggestDate(source.date, month, today),
  }));
}

import { groupBy } from '../../common/arrays.ts';
import type { Expense } from './schemas.ts';

/** Two expenses are similar if they share one of these keys. The most specific key is first. */
const KEY_BUILDERS: ((expense: Expense) => string)[] = [
  ({ category, vendorId, note, amount }) =>
    JSON.stringify([category, vendorId, note?.toLowerCase(), amount]),
  ({ category, vendorId, note }) => JSON.stringify([category, vendorId, note?.toLowerCase()]),
  ({ category, vendorId, amount }) => JSON.stringify([category, vendorId, amount]),
  ({ category, amount }) => JSON.stringify([category, amount]),
];

/** Pairs each of `recordedExpenses` with at most one similar source. Returns the paired sources' ids. */
export function matchSimilarExpenses(sources: Expense[], recordedExpenses: Expense[]): Set<string> {
  const matchedSourceIds = new Set<string>();
  const unmatchedExpenses = new Set(recordedExpenses);

  for (const buildKey of KEY_BUILDERS) {
    const unmatchedSources = sources.filter(source => !matchedSourceIds.has(source.id));
    const sourcesByKey = groupBy(unmatchedSources, buildKey);
    for (const expense of unmatchedExpenses) {
      const source = sourcesByKey.get(buildKey(expense))?.shift();
      if (source) {
        matchedSourceIds.add(source.id);
        unmatchedExpenses.delete(expense);
      }
    }
  }
  return matchedSourceIds;
}

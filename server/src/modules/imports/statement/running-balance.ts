import type { StatementEntry } from './read-entries.ts';
import type { BalanceMismatch } from './schemas.ts';

/** `entries` must be oldest first. One without a balance is checked by the next that has one. */
export function listBalanceMismatches(entries: StatementEntry[]): BalanceMismatch[] {
  const mismatches: BalanceMismatch[] = [];
  let runningBalance: number | null = null;

  for (const { rowNumber, amount, balance } of entries) {
    const expectedBalance: number | null = runningBalance === null ? null : runningBalance + amount;
    if (expectedBalance !== null && balance !== null && balance !== expectedBalance) {
      mismatches.push({ rowNumber, expectedBalance, statedBalance: balance });
    }
    runningBalance = balance ?? expectedBalance;
  }
  return mismatches;
}

/** In a statement without any debit, finds a credit that lowers the balance by its amount. */
export function findUnmarkedDebit(entries: StatementEntry[]): StatementEntry | undefined {
  if (entries.some(entry => entry.amount < 0)) {
    return undefined;
  }
  return entries.find(
    ({ amount, balance }, index) =>
      balance !== null && entries[index - 1]?.balance === balance + amount,
  );
}

function sortByDate(entries: StatementEntry[]): StatementEntry[] {
  return entries.toSorted((first, second) => first.date.localeCompare(second.date));
}

/** Dates do not order the rows of one day, so the order that best fits the balances is selected. */
export function orderOldestFirst(entries: StatementEntry[]): StatementEntry[] {
  const isNewestFirst = (entries[0]?.date ?? '') > (entries.at(-1)?.date ?? '');
  const likelyOrder = isNewestFirst ? entries.toReversed() : entries;
  const orders = [likelyOrder, sortByDate(likelyOrder), sortByDate(likelyOrder.toReversed())];

  const mismatchCounts = orders.map(order => listBalanceMismatches(order).length);
  return orders[mismatchCounts.indexOf(Math.min(...mismatchCounts))] ?? likelyOrder;
}

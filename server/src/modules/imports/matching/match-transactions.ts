import { getMonthOfDate, type CalendarDate, type Month } from '../../../common/calendar.ts';
import type { Flat } from '../../flats/schemas.ts';
import { getStatementPeriod } from '../statement/period.ts';
import type { Match, NumberedTransaction, StatementRow } from '../statement/schemas.ts';
import { indexBooks, type BookRecords } from './books.ts';
import { findReversals } from './find-reversals.ts';
import { createFlatIdentifier, type KnownPayer } from './identify-flats.ts';
import {
  matchByDetails,
  matchByNarration,
  matchByReference,
  matchBySimilarity,
  matchConfirmed,
  type RuleMatch,
} from './match-rules.ts';
import { MATCH_WINDOW_DAYS } from './record-pool.ts';
import { suggestCategory } from './suggest-category.ts';

const MAX_FLAT_LABEL_COUNT = 4;
const REVERSAL_MATCH: RuleMatch = { status: 'unmatched', reason: 'reversed' };

export interface MatchInput {
  transactions: NumberedTransaction[];
  records: BookRecords;
  flats: Flat[];
  knownPayers: KnownPayer[];
  startMonth: Month;
  today: CalendarDate;
}

function matchByPeriod(
  { startMonth, today }: MatchInput,
  date: CalendarDate,
): RuleMatch | undefined {
  if (getMonthOfDate(date) < startMonth) {
    return { status: 'recorded', reason: 'before_start_month' };
  }
  return date > today ? { status: 'unmatched', reason: 'future_date' } : undefined;
}

function buildMatch(
  { status, reason, decision, flatIds, matchedRecordId, similarRecordDate }: RuleMatch,
  labelsById: Map<string, string>,
): Match {
  return {
    status,
    reason,
    suggestedMatch: decision ?? null,
    flatLabels: [...new Set(flatIds)]
      .slice(0, MAX_FLAT_LABEL_COUNT)
      .flatMap(id => labelsById.get(id ?? '') ?? []),
    matchedRecordId: matchedRecordId ?? null,
    similarRecordDate: similarRecordDate ?? null,
  };
}

/** Runs in passes, so that a record goes to the transaction with its reference or the nearest date. */
export function matchTransactions(input: MatchInput): StatementRow[] {
  const books = indexBooks(input.records);
  const identifyFlats = createFlatIdentifier(
    input.flats.filter(flat => !flat.archived),
    input.knownPayers,
  );
  const labelsById = new Map(input.flats.map(flat => [flat.id, flat.label]));
  const reversals = findReversals(input.transactions);
  const period = getStatementPeriod(input.transactions);

  const rows = input.transactions.map(transaction => {
    const match =
      matchConfirmed(books, transaction) ??
      matchByPeriod(input, transaction.date) ??
      (reversals.has(transaction) ? REVERSAL_MATCH : matchByReference(books, transaction));
    const categoryDecision = suggestCategory(transaction);
    const shouldIdentifyFlat = !match && !categoryDecision && transaction.amount > 0;
    return {
      transaction,
      match,
      categoryDecision,
      identification: shouldIdentifyFlat ? identifyFlats(transaction) : null,
    };
  });

  for (let maxDaysApart = 0; maxDaysApart <= MATCH_WINDOW_DAYS; maxDaysApart += 1) {
    for (const row of rows) {
      row.match ??= matchByDetails(books, row, { maxDaysApart, period });
    }
  }

  return rows.map(row => ({
    ...row.transaction,
    ...buildMatch(row.match ?? matchBySimilarity(books, row) ?? matchByNarration(row), labelsById),
  }));
}

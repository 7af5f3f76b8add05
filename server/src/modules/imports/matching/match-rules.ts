import { sumBy } from '../../../common/arrays.ts';
import { getMonthOfDate, type CalendarDate } from '../../../common/calendar.ts';
import type { StatementPeriod } from '../statement/period.ts';
import type { BankTransaction, Decision, Match } from '../statement/schemas.ts';
import type { Books } from './books.ts';
import type { Identification } from './identify-flats.ts';
import { countDaysApart, type BookRecord, type RecordPool } from './record-pool.ts';

const CLEARING_DAYS = 3;

export interface RuleMatch extends Pick<Match, 'status' | 'reason'> {
  decision?: Decision;
  flatIds?: (string | null | undefined)[];
  matchedRecordId?: string;
  similarRecordDate?: CalendarDate;
}

/** What the narration alone says about a transaction. */
export interface Evidence {
  transaction: BankTransaction;
  categoryDecision: Decision | null;
  identification: Identification | null;
}

function flagSimilarRecord({ id, date, flatId }: BookRecord): RuleMatch {
  return {
    status: 'unmatched',
    reason: flatId ? 'similar_payment' : 'similar_record',
    flatIds: [flatId],
    matchedRecordId: id,
    similarRecordDate: date,
  };
}

function suggestPayment(reason: Match['reason'], flatId: string): RuleMatch {
  return { status: 'suggested', reason, decision: { type: 'payment', flatId }, flatIds: [flatId] };
}

export function matchConfirmed(books: Books, transaction: BankTransaction): RuleMatch | undefined {
  const confirmed = books.findConfirmed(transaction);
  if (!confirmed) {
    return undefined;
  }
  if (confirmed.isRecordDeleted) {
    return { status: 'unmatched', reason: 'record_deleted' };
  }
  return {
    status: 'recorded',
    reason: confirmed.recordId ? 'confirmed_before' : 'ignored_before',
    flatIds: [confirmed.flatId],
  };
}

export function matchByReference(
  books: Books,
  transaction: BankTransaction,
): RuleMatch | undefined {
  if (transaction.amount < 0) {
    return undefined;
  }
  const payments = books.payments.reserveByReference(transaction);
  const claims = books.claims.reserveByReference(transaction);
  const flatIds = (payments.length > 0 ? payments : claims).map(record => record.flatId);

  if (sumBy(payments, payment => payment.amount) === transaction.amount) {
    return {
      status: 'recorded',
      reason: 'payment_reference',
      flatIds,
      matchedRecordId: payments[0]?.id,
    };
  }
  const claim = claims.find(({ amount }) => amount === transaction.amount);
  if (claim?.flatId && payments.length === 0) {
    return new Set(flatIds).size === 1
      ? suggestPayment('claim_reference', claim.flatId)
      : { status: 'unmatched', reason: 'several_flats', flatIds };
  }
  return flatIds.length > 0
    ? { status: 'unmatched', reason: 'amount_differs', flatIds }
    : undefined;
}

/** A recurring amount near the end of a month can match a transaction in each of two statements. */
function canBelongToAdjacentStatement(
  record: BookRecord,
  { date }: BankTransaction,
  { firstDate, lastDate }: StatementPeriod,
): boolean {
  return (
    (record.date < firstDate || record.date > lastDate) &&
    getMonthOfDate(record.date) !== getMonthOfDate(date) &&
    countDaysApart(record.date, date) > CLEARING_DAYS
  );
}

function selectPool(
  books: Books,
  { amount }: BankTransaction,
  flatId: string | undefined,
): { pool: RecordPool; reason: Match['reason'] } {
  if (flatId) {
    return { pool: books.payments, reason: 'payment_details' };
  }
  return amount < 0
    ? { pool: books.expenses, reason: 'expense_details' }
    : { pool: books.incomeEntries, reason: 'income_details' };
}

/** Matches by amount and date. A payment or claim also needs a flat that the narration identifies. */
export function matchByDetails(
  books: Books,
  { transaction, identification }: Evidence,
  { maxDaysApart, period }: { maxDaysApart: number; period: StatementPeriod },
): RuleMatch | undefined {
  const [flat, ...otherFlats] = identification?.flats ?? [];
  if (otherFlats.length > 0) {
    return undefined;
  }

  const { pool, reason } = selectPool(books, transaction, flat?.id);
  const record = pool.reserveByDetails(transaction, flat?.id, maxDaysApart);
  if (record) {
    return canBelongToAdjacentStatement(record, transaction, period)
      ? flagSimilarRecord(record)
      : { status: 'recorded', reason, flatIds: [flat?.id], matchedRecordId: record.id };
  }
  return (
    flat &&
    books.claims.reserveByDetails(transaction, flat.id, maxDaysApart) &&
    suggestPayment('claim_details', flat.id)
  );
}

/** Withholds the suggestion for a transaction that is probably, but not certainly, recorded. */
export function matchBySimilarity(
  books: Books,
  { transaction, identification }: Evidence,
): RuleMatch | undefined {
  if (books.hasRecordedFingerprint(transaction)) {
    return { status: 'unmatched', reason: 'similar_record', similarRecordDate: transaction.date };
  }
  const [flat, ...otherFlats] = identification?.flats ?? [];
  if (!flat || otherFlats.length > 0) {
    return undefined;
  }
  const payment = books.payments.reserveSimilar(transaction, flat.id);
  return payment && flagSimilarRecord(payment);
}

/** For a transaction that matches no record. */
export function matchByNarration({
  transaction,
  categoryDecision,
  identification,
}: Evidence): RuleMatch {
  if (categoryDecision) {
    return { status: 'suggested', reason: 'category_keyword', decision: categoryDecision };
  }

  const flatIds = identification?.flats.map(flat => flat.id) ?? [];
  if (flatIds.length > 1) {
    return { status: 'unmatched', reason: 'several_flats', flatIds };
  }
  if (identification && flatIds[0]) {
    return suggestPayment(identification.reason, flatIds[0]);
  }

  const isDebit = transaction.amount < 0;
  if (transaction.method === 'cash') {
    return { status: 'unmatched', reason: isDebit ? 'cash_withdrawal' : 'cash_deposit' };
  }
  return { status: 'unmatched', reason: isDebit ? 'unknown_expense' : 'unknown_payer' };
}

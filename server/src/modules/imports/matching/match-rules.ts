import { sumBy } from '../../../common/arrays.ts';
import type { BankTransaction, Decision, Match } from '../statement/schemas.ts';
import type { Books } from './books.ts';
import type { Identification } from './identify-flats.ts';

export interface RuleMatch extends Pick<Match, 'status' | 'reason'> {
  decision?: Decision;
  flatIds?: (string | null | undefined)[];
  matchedRecordId?: string;
}

/** What the narration alone says about a transaction. */
export interface Evidence {
  transaction: BankTransaction;
  categoryDecision: Decision | null;
  identification: Identification | null;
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

/** Matches by amount and date. A payment or claim also needs a flat that the narration identifies. */
export function matchByDetails(
  books: Books,
  { transaction, identification }: Evidence,
  maxDaysApart: number,
): RuleMatch | undefined {
  const [flat, ...otherFlats] = identification?.flats ?? [];
  if (otherFlats.length > 0) {
    return undefined;
  }
  if (!flat) {
    const isDebit = transaction.amount < 0;
    const pool = isDebit ? books.expenses : books.incomeEntries;
    const record = pool.reserveByDetails(transaction, undefined, maxDaysApart);
    return (
      record && {
        status: 'recorded',
        reason: isDebit ? 'expense_details' : 'income_details',
        matchedRecordId: record.id,
      }
    );
  }

  const payment = books.payments.reserveByDetails(transaction, flat.id, maxDaysApart);
  if (payment) {
    return {
      status: 'recorded',
      reason: 'payment_details',
      flatIds: [flat.id],
      matchedRecordId: payment.id,
    };
  }
  return (
    books.claims.reserveByDetails(transaction, flat.id, maxDaysApart) &&
    suggestPayment('claim_details', flat.id)
  );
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

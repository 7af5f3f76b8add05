import { sumBy } from '../../../common/arrays.ts';
import { getMonthOfDate, type CalendarDate, type Month } from '../../../common/calendar.ts';
import type { ErrorCode } from '../../../common/error-codes.ts';
import type { Books } from '../matching/books.ts';
import type { ConfirmationItem } from './schemas.ts';

export type Operation =
  | { type: 'create' | 'ignore' | 'skip' }
  | { type: 'link'; recordId: string }
  | { type: 'confirmClaim'; claimId: string }
  | { type: 'fail'; errorCode: ErrorCode };

export interface PlannedItem extends ConfirmationItem {
  operation: Operation;
  /** An earlier confirmation that this one replaces: it was ignored, or its record was deleted. */
  replacedId?: string;
}

export interface PlanContext {
  books: Books;
  flatLabels: Map<string, string>;
  startMonth: Month;
  today: CalendarDate;
}

function planByReference(
  books: Books,
  item: ConfirmationItem,
  flatId: string,
): Operation | undefined {
  const payments = books.payments.reserveByReference(item);
  if (payments[0]) {
    return sumBy(payments, payment => payment.amount) === item.amount
      ? { type: 'link', recordId: payments[0].id }
      : { type: 'fail', errorCode: 'statement_reference_recorded' };
  }
  const claim = books.claims
    .reserveByReference(item)
    .find(record => record.flatId === flatId && record.amount === item.amount);
  return claim && { type: 'confirmClaim', claimId: claim.id };
}

function planByDetails(books: Books, item: ConfirmationItem, flatId: string): Operation {
  const payment = books.payments.reserveByDetails(item, flatId);
  if (payment) {
    return { type: 'link', recordId: payment.id };
  }
  const claim = books.claims.reserveByDetails(item, flatId);
  if (claim) {
    return { type: 'confirmClaim', claimId: claim.id };
  }
  return !item.allowSimilarPayment && books.payments.reserveSimilar(item, flatId)
    ? { type: 'fail', errorCode: 'statement_similar_payment' }
    : { type: 'create' };
}

function planOperation(
  { books, flatLabels, startMonth, today }: PlanContext,
  item: ConfirmationItem,
): Operation {
  const { decision, date } = item;
  if (decision.type === 'ignore') {
    return { type: 'ignore' };
  }
  if (date > today) {
    return { type: 'fail', errorCode: 'date_in_future' };
  }
  if (getMonthOfDate(date) < startMonth) {
    return { type: 'fail', errorCode: 'date_before_start_month' };
  }
  if (decision.type !== 'payment') {
    const pool = decision.type === 'expense' ? books.expenses : books.incomeEntries;
    const record = pool.reserveByDetails(item);
    return record ? { type: 'link', recordId: record.id } : { type: 'create' };
  }
  if (!flatLabels.has(decision.flatId)) {
    return { type: 'fail', errorCode: 'not_found' };
  }
  return (
    planByReference(books, item, decision.flatId) ?? planByDetails(books, item, decision.flatId)
  );
}

/** Checks each decision against the books again, because they can have changed since the preview. */
export function planConfirmation(context: PlanContext, items: ConfirmationItem[]): PlannedItem[] {
  const seenFingerprints = new Set<string>();

  return items.map(item => {
    const confirmed = context.books.findConfirmed(item);
    const hasRecord = Boolean(confirmed?.recordId) && !confirmed?.isRecordDeleted;
    if (hasRecord || seenFingerprints.has(item.fingerprint)) {
      return { ...item, operation: { type: 'skip' } };
    }
    seenFingerprints.add(item.fingerprint);
    return { ...item, operation: planOperation(context, item), replacedId: confirmed?.id };
  });
}

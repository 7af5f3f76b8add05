import { groupBy, sumBy } from '../../../common/arrays.ts';
import { getMonthOfDate, SECONDS_PER_DAY, type CalendarDate } from '../../../common/calendar.ts';
import { isTransferReference, normalizeReference } from '../statement/parse-reference.ts';
import type { BankTransaction } from '../statement/schemas.ts';

/** How far the date that a person entered can be from the bank's. */
export const MATCH_WINDOW_DAYS = 7;
/** How long after a credit a payment that was entered late can be dated. */
export const SIMILARITY_WINDOW_DAYS = 31;
const MAX_MISTYPED_CHARACTER_COUNT = 2;
const CHEQUE_VALIDITY_DAYS = 92;

/** A payment, pending claim, expense or income entry. `amount` is positive. */
export interface BookRecord {
  id: string;
  date: CalendarDate;
  amount: number;
  flatId?: string;
  ref?: string | null;
}

function buildDetailsKey(amount: number, flatId = ''): string {
  return `${Math.abs(amount)} ${flatId}`;
}

export function countDaysApart(first: CalendarDate, second: CalendarDate): number {
  return Math.abs(Date.parse(first) - Date.parse(second)) / 1000 / SECONDS_PER_DAY;
}

function hasTransferReference({ ref }: Pick<BookRecord, 'ref'>): boolean {
  return isTransferReference(normalizeReference(ref ?? ''));
}

function isMistypedReference(record: BookRecord, transaction: BankTransaction): boolean {
  const typedRef = normalizeReference(record.ref ?? '');
  const differences = (transaction.ref ?? '')
    .split('')
    .filter((character, index) => character !== typedRef[index]);
  return differences.length <= MAX_MISTYPED_CHARACTER_COUNT;
}

/** A record of an earlier month is usually that month's own payment. */
function isSimilarRecord(record: BookRecord, transaction: BankTransaction): boolean {
  const daysApart = countDaysApart(record.date, transaction.date);
  if (record.amount !== transaction.amount || daysApart > SIMILARITY_WINDOW_DAYS) {
    return false;
  }
  return hasTransferReference(record) && hasTransferReference(transaction)
    ? daysApart <= MATCH_WINDOW_DAYS && isMistypedReference(record, transaction)
    : getMonthOfDate(record.date) >= getMonthOfDate(transaction.date);
}

/** Records of one kind. Each is matched by its amount and date to at most one transaction. */
export class RecordPool {
  private readonly recordsByRef: Map<string, BookRecord[]>;
  private readonly recordsByDetails: Map<string, BookRecord[]>;
  private readonly recordsByFlatId: Map<string | undefined, BookRecord[]>;
  private readonly reservedIds: Set<string>;

  constructor(records: BookRecord[], reservedIds: string[]) {
    this.recordsByRef = groupBy(
      records.filter(record => record.ref),
      record => normalizeReference(record.ref ?? ''),
    );
    this.recordsByDetails = groupBy(records, record =>
      buildDetailsKey(record.amount, record.flatId),
    );
    this.recordsByFlatId = groupBy(records, record => record.flatId);
    this.reservedIds = new Set(reservedIds);
  }

  /** Several records share a reference when one transfer paid for several flats. */
  reserveByReference(transaction: BankTransaction): BookRecord[] {
    const candidates = transaction.ref
      ? this.recordsByRef.get(normalizeReference(transaction.ref))
      : [];
    const isSameCheque = ({ id, amount, date }: BookRecord): boolean =>
      !this.reservedIds.has(id) &&
      amount === transaction.amount &&
      countDaysApart(date, transaction.date) <= CHEQUE_VALIDITY_DAYS;
    const records = (candidates ?? []).filter(
      record => hasTransferReference(record) || isSameCheque(record),
    );
    records.forEach(record => this.reservedIds.add(record.id));
    return records;
  }

  /** Reserves the record of the same amount and flat that is nearest in date. */
  reserveByDetails(
    transaction: BankTransaction,
    flatId?: string,
    maxDaysApart = MATCH_WINDOW_DAYS,
  ): BookRecord | undefined {
    const getDaysApart = (record: BookRecord): number =>
      countDaysApart(record.date, transaction.date);
    const [nearestRecord] = (
      this.recordsByDetails.get(buildDetailsKey(transaction.amount, flatId)) ?? []
    )
      .filter(record => !this.reservedIds.has(record.id) && getDaysApart(record) <= maxDaysApart)
      .filter(record => !(hasTransferReference(record) && hasTransferReference(transaction)))
      .sort((first, second) => getDaysApart(first) - getDaysApart(second));

    if (nearestRecord) {
      this.reservedIds.add(nearestRecord.id);
    }
    return nearestRecord;
  }

  /** Reserves what can be the same money: entered late, with a mistyped reference, or in parts. */
  reserveSimilar(transaction: BankTransaction, flatId: string): BookRecord | undefined {
    const records = (this.recordsByFlatId.get(flatId) ?? []).filter(
      record => !this.reservedIds.has(record.id),
    );
    const similarRecord = records.find(record => isSimilarRecord(record, transaction));
    const parts = similarRecord
      ? [similarRecord]
      : records.filter(
          record =>
            !hasTransferReference(record) &&
            countDaysApart(record.date, transaction.date) <= MATCH_WINDOW_DAYS,
        );

    if (sumBy(parts, part => part.amount) !== transaction.amount) {
      return undefined;
    }
    parts.forEach(part => this.reservedIds.add(part.id));
    return parts[0];
  }
}

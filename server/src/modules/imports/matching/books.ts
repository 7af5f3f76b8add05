import { groupBy } from '../../../common/arrays.ts';
import type { BankTransaction } from '../statement/schemas.ts';
import { RecordPool, type BookRecord } from './record-pool.ts';

export interface ConfirmedTransaction extends Pick<
  BankTransaction,
  'fingerprint' | 'balanceFingerprint'
> {
  id: string;
  hasReference: boolean;
  /** Null for an ignored transaction. */
  recordId: string | null;
  isRecordDeleted: boolean;
  flatId: string | null;
}

type RecordKind = 'payments' | 'claims' | 'expenses' | 'incomeEntries';

/** What a building has recorded around the dates of a statement. */
export interface BookRecords extends Record<RecordKind, BookRecord[]> {
  confirmedTransactions: ConfirmedTransaction[];
}

export interface Books extends Record<RecordKind, RecordPool> {
  findConfirmed: (transaction: BankTransaction) => ConfirmedTransaction | undefined;
  /** Whatever its balance, which changes when an export orders one day's rows differently. */
  hasRecordedFingerprint: (transaction: BankTransaction) => boolean;
}

export function indexBooks(records: BookRecords, matchedRecordIds: string[] = []): Books {
  const { confirmedTransactions } = records;
  const byFingerprint = groupBy(confirmedTransactions, confirmed => confirmed.fingerprint);
  const byBalanceFingerprint = groupBy(
    confirmedTransactions,
    confirmed => confirmed.balanceFingerprint,
  );
  const reservedIds = [
    ...matchedRecordIds,
    ...confirmedTransactions.flatMap(confirmed => confirmed.recordId ?? []),
  ];

  // Where both statements have balances, these distinguish equal transactions of one day even if
  // a statement starts between them, and identify one whose reference an export omits.
  function findConfirmed({
    fingerprint,
    balanceFingerprint,
    ref,
  }: BankTransaction): ConfirmedTransaction | undefined {
    const candidates = byFingerprint.get(fingerprint) ?? [];
    if (!balanceFingerprint) {
      return candidates[0];
    }
    const balanceMatches = byBalanceFingerprint.get(balanceFingerprint) ?? [];
    return ref
      ? (candidates[0] ?? balanceMatches.find(candidate => !candidate.hasReference))
      : (balanceMatches[0] ?? candidates.find(candidate => !candidate.balanceFingerprint));
  }

  return {
    findConfirmed,
    hasRecordedFingerprint: ({ fingerprint }) =>
      (byFingerprint.get(fingerprint) ?? []).some(
        confirmed => confirmed.recordId && !confirmed.isRecordDeleted,
      ),
    payments: new RecordPool(records.payments, reservedIds),
    claims: new RecordPool(records.claims, []),
    expenses: new RecordPool(records.expenses, reservedIds),
    incomeEntries: new RecordPool(records.incomeEntries, reservedIds),
  };
}

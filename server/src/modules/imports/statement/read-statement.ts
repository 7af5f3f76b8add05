import { sumBy } from '../../../common/arrays.ts';
import { BadRequestError } from '../../../common/errors.ts';
import { calculateSha256 } from '../../../common/hash.ts';
import { LIMITS } from '../../../common/limits.ts';
import { findHeaders, listSheetNames } from '../tables/find-header.ts';
import { assertTableIsComplete, readTables } from '../tables/read-tables.ts';
import { createEmptyFileError, createRowLimitError } from '../tables/table.ts';
import { selectColumns, STATEMENT_HEADER_RULES } from './columns.ts';
import { parseReference } from './parse-reference.ts';
import { readAlignedEntries } from './read-aligned-entries.ts';
import type { StatementEntry } from './read-entries.ts';
import { findUnmarkedDebit, listBalanceMismatches } from './running-balance.ts';
import type { NumberedTransaction, StatementPreview } from './schemas.ts';

export interface Statement extends Omit<StatementPreview, 'rows' | 'flats'> {
  transactions: NumberedTransaction[];
}

/** A fingerprint counts its occurrences, so two equal deposits on one day stay two transactions. */
function buildTransactions(entries: StatementEntry[]): NumberedTransaction[] {
  const occurrenceCounts = new Map<string, number>();

  function buildFingerprint(...values: (string | number)[]): string {
    const key = JSON.stringify(values);
    const occurrenceCount = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceCount);
    return calculateSha256(`${key}${occurrenceCount}`);
  }

  return entries.map(({ balance, refCell, ...entry }) => {
    const { date, amount, description } = entry;
    const { method, ref } = parseReference(description, refCell);
    const narrationKey = description.toUpperCase().replace(/[^\p{L}\d]/gu, '');
    return {
      ...entry,
      method,
      ref,
      fingerprint: buildFingerprint(date, amount, ref ?? narrationKey),
      balanceFingerprint: balance === null ? null : buildFingerprint(date, amount, balance),
    };
  });
}

function assertDebitsAreMarked(entries: StatementEntry[]): void {
  const row = findUnmarkedDebit(entries)?.rowNumber;
  if (row) {
    const message = `Row ${row}: the balance decreases, but the amount has no sign or Dr mark`;
    throw new BadRequestError('statement_direction_unknown', message, { row });
  }
}

export function readStatement(bytes: Uint8Array): Statement {
  const [header, ...otherHeaders] = findHeaders(readTables(bytes), STATEMENT_HEADER_RULES);
  if (!header) {
    throw new BadRequestError(
      'statement_header_missing',
      'No header row has date, narration and amount columns',
    );
  }
  assertTableIsComplete(header.table);

  const entries = readAlignedEntries(header, selectColumns(header));
  if (entries.length === 0) {
    throw createEmptyFileError();
  }
  if (entries.length > LIMITS.maxImportRows) {
    throw createRowLimitError();
  }
  assertDebitsAreMarked(entries);

  return {
    transactions: buildTransactions(entries),
    creditAmount: sumBy(entries, entry => Math.max(entry.amount, 0)),
    debitAmount: sumBy(entries, entry => Math.max(-entry.amount, 0)),
    closingBalance: entries.at(-1)?.balance ?? null,
    balanceMismatch: listBalanceMismatches(entries)[0] ?? null,
    unreadSheets: listSheetNames(otherHeaders),
  };
}

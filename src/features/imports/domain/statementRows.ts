import type {
  BankConfirmationResult,
  BankDecision,
  BankStatementPreview,
  BankStatementRow,
  ErrorCode,
} from '../../../shared/infrastructure/api/generated';

/** What the admin has done to a row that is not confirmed yet. */
export interface RowEdit {
  choice?: BankDecision;
  isDeselected?: boolean;
  errorCode?: ErrorCode;
}

/** By fingerprint. */
export type RowEdits = Record<string, RowEdit>;

export interface ReviewRow extends BankStatementRow, RowEdit {
  decision: BankDecision | null;
  isSelected: boolean;
}

const READ_ONLY_REASONS: BankStatementRow['reason'][] = [
  'confirmed_before',
  'payment_reference',
  'before_start_month',
  'future_date',
];

export function canChooseDecision(row: BankStatementRow): boolean {
  return !READ_ONLY_REASONS.includes(row.reason);
}

/** Moves the flats that the row's reason names to the front. */
export function sortFlatsForRow(
  flats: BankStatementPreview['flats'],
  { flatLabels }: BankStatementRow,
): BankStatementPreview['flats'] {
  return [
    ...flats.filter(flat => flatLabels.includes(flat.label)),
    ...flats.filter(flat => !flatLabels.includes(flat.label)),
  ];
}

export function applyEdits(rows: BankStatementRow[], edits: RowEdits): ReviewRow[] {
  return rows.map(row => {
    const edit = edits[row.fingerprint];
    const decision = edit?.choice ?? row.suggestedMatch;
    return { ...row, ...edit, decision, isSelected: decision !== null && !edit?.isDeselected };
  });
}

export function setRowsSelected(
  edits: RowEdits,
  rows: BankStatementRow[],
  isSelected: boolean,
): RowEdits {
  const changes = rows.map(({ fingerprint }) => [
    fingerprint,
    { ...edits[fingerprint], isDeselected: !isSelected },
  ]);
  return { ...edits, ...Object.fromEntries(changes) };
}

/** Removes the edits of saved rows. A failed row keeps its choice and shows its error. */
export function applyResultsToEdits(edits: RowEdits, results: BankConfirmationResult[]): RowEdits {
  const nextEdits = { ...edits };
  for (const { fingerprint, errorCode } of results) {
    if (errorCode) {
      nextEdits[fingerprint] = { ...edits[fingerprint], errorCode, isDeselected: true };
    } else {
      delete nextEdits[fingerprint];
    }
  }
  return nextEdits;
}

export function applyResultsToRows(
  rows: BankStatementRow[],
  results: BankConfirmationResult[],
): BankStatementRow[] {
  const statuses = new Map(results.map(result => [result.fingerprint, result.status]));
  return rows.map(row => {
    const status = statuses.get(row.fingerprint);
    const reason = status === 'ignored' ? 'ignored_before' : 'confirmed_before';
    return status && status !== 'failed'
      ? { ...row, status: 'recorded', reason, suggestedMatch: null }
      : row;
  });
}

import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type {
  BankDecision,
  BankStatementPreview,
} from '../../../shared/infrastructure/api/generated';
import type { FormSubmission } from '../../../shared/ui/forms/FormModel';
import {
  applyEdits,
  applyResultsToEdits,
  setRowsSelected,
  type ReviewRow,
  type RowEdits,
} from '../domain/statementRows';
import { useConfirmTransactions } from './useConfirmTransactions';
import type { StatementFile } from './useStatementFile';

type Status = ReviewRow['status'];

const STATUSES: Status[] = ['suggested', 'unmatched', 'recorded'];

export interface StatementReviewModel extends FormSubmission {
  status: Status;
  statusCounts: { status: Status; rowCount: number }[];
  visibleRows: ReviewRow[];
  selectedCount: number;
  openRow: ReviewRow | undefined;
  setStatus: (status: Status) => void;
  setOpenRow: (row: ReviewRow | undefined) => void;
  selectRows: (rows: ReviewRow[], isSelected: boolean) => void;
  chooseDecision: (row: ReviewRow, choice: BankDecision) => void;
}

export function useStatementReview(
  preview: BankStatementPreview,
  file: StatementFile,
): StatementReviewModel {
  const navigation = useNavigation();
  const [edits, setEdits] = useState<RowEdits>({});
  const [selectedStatus, setStatus] = useState<Status>();
  const [openRow, setOpenRow] = useState<ReviewRow>();
  const rows = useMemo(() => applyEdits(preview.rows, edits), [preview.rows, edits]);

  const mutation = useConfirmTransactions(results => {
    setStatus(undefined);
    setEdits(currentEdits => applyResultsToEdits(currentEdits, results));
    file.applyResults(results);
  });

  const statusCounts = STATUSES.map(status => ({
    status,
    rowCount: rows.filter(row => row.status === status).length,
  }));
  const status =
    selectedStatus ??
    rows.find(row => row.errorCode)?.status ??
    statusCounts.find(({ rowCount }) => rowCount > 0)?.status ??
    'recorded';
  const selectedCount = rows.filter(row => row.isSelected).length;

  return {
    isDirty: rows.some(row => row.choice && row.isSelected),
    // The screen stays open after a confirmation, so its later choices need the leave guard too.
    mutation: { ...mutation, hasSucceeded: () => false },
    submitForm: selectedCount > 0 ? () => mutation.submitInput(rows) : navigation.goBack,
    status,
    statusCounts,
    visibleRows: rows.filter(row => row.status === status),
    selectedCount,
    openRow,
    setStatus,
    setOpenRow,
    selectRows: (targetRows, isSelected) =>
      setEdits(setRowsSelected(edits, targetRows, isSelected)),
    chooseDecision: (row, choice) => {
      setEdits({ ...edits, [row.fingerprint]: { choice } });
      setOpenRow(undefined);
    },
  };
}

import { useState } from 'react';
import type { FlatListPreview, FlatListRow } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type MutationStatus,
} from '../../../shared/infrastructure/query/useApiMutation';
import { buildNewFlat, type NewFlat } from '../domain/flatListRows';
import { useCheckRows } from './useCheckRows';

const EMPTY_PREVIEW: FlatListPreview = {
  rows: [],
  questions: [],
  unreadColumns: [],
  unreadSheets: [],
};

export type RowValues = FlatListRow['cells'] & { isOwnFlat: boolean };

interface RowEdit {
  rows: FlatListRow[];
  /** Called once the edited row is valid or removed. */
  onResolved: () => void;
}

/** The rows of a flat list while the admin reviews and corrects them. */
export interface FlatListDraft extends FlatListPreview {
  invalidRows: FlatListRow[];
  editedRow: FlatListRow | undefined;
  editMutation: MutationStatus;
  /** Only the creator of a building marks their own flat. */
  canMarkOwnFlat: boolean;
  isOwnFlat: (row: FlatListRow) => boolean;
  listNewFlats: () => NewFlat[];
  loadPreview: (preview: FlatListPreview) => void;
  setEditedRow: (row: FlatListRow | undefined) => void;
  saveEditedRow: (values: RowValues, onResolved: () => void) => void;
  removeEditedRow: (onResolved: () => void) => void;
}

export function useFlatListDraft(buildingId?: string): FlatListDraft {
  const checkRows = useCheckRows(buildingId);
  const [preview, setPreview] = useState(EMPTY_PREVIEW);
  const [openedRow, setOpenedRow] = useState<FlatListRow>();
  const [ownRowNumbers, setOwnRowNumbers] = useState<number[]>([]);
  const isEdited = (row: FlatListRow): boolean => row.rowNumber === openedRow?.rowNumber;
  const isOwnFlat = (row: FlatListRow): boolean => ownRowNumbers.includes(row.rowNumber);

  const editMutation = useApiMutation({
    sendRequest: async ({ rows }: RowEdit) => ({ data: await checkRows(rows) }),
    onSuccess: (rows, { onResolved }) => {
      setPreview({ ...preview, rows });
      if (rows.find(isEdited)?.status !== 'invalid') {
        onResolved();
      }
    },
  });

  function saveEditedRow(
    { isOwnFlat: isMarked, ...cells }: RowValues,
    onResolved: () => void,
  ): void {
    const ownRows = preview.rows.filter(row => (isEdited(row) ? isMarked : isOwnFlat(row)));
    setOwnRowNumbers(ownRows.map(row => row.rowNumber));
    const rows = preview.rows.map(row => (isEdited(row) ? { ...row, cells } : row));
    editMutation.submitInput({ rows, onResolved });
  }

  return {
    ...preview,
    invalidRows: preview.rows.filter(row => row.status === 'invalid'),
    // A removed row stays in its sheet during the exit animation.
    editedRow: preview.rows.find(isEdited) ?? openedRow,
    editMutation,
    canMarkOwnFlat: !buildingId,
    isOwnFlat,
    listNewFlats: () => preview.rows.map(row => buildNewFlat(row, isOwnFlat(row))),
    loadPreview: nextPreview => {
      setPreview(nextPreview);
      setOwnRowNumbers([]);
    },
    setEditedRow: row => {
      editMutation.clearError();
      setOpenedRow(row);
    },
    saveEditedRow,
    removeEditedRow: onResolved =>
      editMutation.submitInput({ rows: preview.rows.filter(row => !isEdited(row)), onResolved }),
  };
}

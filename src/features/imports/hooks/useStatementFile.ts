import { useState } from 'react';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { LocalFile } from '../../../shared/application/ports/FileStore';
import { useApi, useFileTransfer } from '../../../shared/infrastructure/api/apiContext';
import type { ApiError } from '../../../shared/infrastructure/api/ApiError';
import type {
  BankConfirmationResult,
  BankStatementPreview,
} from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { applyResultsToRows } from '../domain/statementRows';
import { useSpreadsheetPicker } from './useSpreadsheetPicker';

export interface StatementFile {
  preview: BankStatementPreview | undefined;
  isReading: boolean;
  error: ApiError | null;
  pickFile: () => void;
  /** Shows the results at once, then matches the file again with the payers just confirmed. */
  applyResults: (results: BankConfirmationResult[]) => void;
}

export function useStatementFile(): StatementFile {
  const api = useApi();
  const fileTransfer = useFileTransfer();
  const query = { buildingId: useBuilding().id };
  const [statement, setStatement] = useState<{ file: LocalFile; preview: BankStatementPreview }>();

  const mutation = useApiMutation({
    sendRequest: async (file: LocalFile) =>
      api.previewBankStatement({ query, ...(await fileTransfer.buildUploadOptions(file)) }),
    onSuccess: (preview, file) => setStatement({ file, preview }),
  });

  function applyResults(results: BankConfirmationResult[]): void {
    if (statement) {
      const { file, preview } = statement;
      setStatement({
        file,
        preview: { ...preview, rows: applyResultsToRows(preview.rows, results) },
      });
      mutation.submitInput(file);
    }
  }

  return {
    preview: statement?.preview,
    isReading: mutation.isPending,
    error: mutation.error,
    pickFile: useSpreadsheetPicker(file => {
      setStatement(undefined);
      mutation.submitInput(file);
    }),
    applyResults,
  };
}

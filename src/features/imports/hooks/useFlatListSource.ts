import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { LocalFile } from '../../../shared/application/ports/FileStore';
import { useApi, useFileTransfer } from '../../../shared/infrastructure/api/apiContext';
import type { ApiError } from '../../../shared/infrastructure/api/ApiError';
import type {
  ColumnQuestion,
  FlatField,
  FlatListPreview,
} from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { applyColumnChoice, type ColumnMapping } from '../domain/columnQuestions';
import { useCheckRows } from './useCheckRows';
import { useSpreadsheetPicker } from './useSpreadsheetPicker';

interface ReadRequest extends Pick<ColumnMapping, 'choices'> {
  content: LocalFile | string;
}

/** A picked file or pasted text, and the questions about its columns. */
export interface FlatListSource {
  control: Control<{ text: string }>;
  isDirty: boolean;
  isReading: boolean;
  error: ApiError | null;
  question: ColumnQuestion | undefined;
  pickFile: () => void;
  readPastedText: () => void;
  chooseColumn: (field: FlatField, columnIndex: number) => void;
  dismissQuestions: () => void;
}

/** With `buildingId`, the rows are compared with that building's flats. */
export function useFlatListSource(
  onRead: (preview: FlatListPreview) => void,
  buildingId?: string,
): FlatListSource {
  const api = useApi();
  const fileTransfer = useFileTransfer();
  const checkRows = useCheckRows(buildingId);
  const form = useForm({ defaultValues: { text: '' } });
  const [unanswered, setUnanswered] = useState<ReadRequest & ColumnMapping>();

  const mutation = useApiMutation({
    sendRequest: async ({ content, choices: query }: ReadRequest) => {
      const { data } =
        typeof content === 'string'
          ? await api.previewFlatText({ query, body: { text: content } })
          : await api.previewFlatFile({
              query,
              ...(await fileTransfer.buildUploadOptions(content)),
            });
      return { data: buildingId ? { ...data, rows: await checkRows(data.rows) } : data };
    },
    onSuccess: (preview, request) => {
      setUnanswered({ ...request, questions: preview.questions });
      if (preview.questions.length === 0) {
        form.reset(form.getValues());
        onRead(preview);
      }
    },
  });

  function chooseColumn(field: FlatField, columnIndex: number): void {
    const request = unanswered && {
      ...unanswered,
      ...applyColumnChoice(unanswered, field, columnIndex),
    };
    setUnanswered(request);
    if (request?.questions.length === 0) {
      mutation.submitInput(request);
    }
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isReading: mutation.isPending,
    error: mutation.error,
    question: unanswered?.questions[0],
    pickFile: useSpreadsheetPicker(file => mutation.submitInput({ content: file, choices: {} })),
    readPastedText: form.handleSubmit(({ text }) =>
      mutation.submitInput({ content: text, choices: {} }),
    ),
    chooseColumn,
    dismissQuestions: () => setUnanswered(undefined),
  };
}

import { useRef, useState } from 'react';
import { useDependencies } from '../../../shared/application/AppDependencies';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { LocalFile } from '../../../shared/application/ports/FileStore';
import type { PhotoSource, PickResult } from '../../../shared/application/ports/PhotoPicker';
import { useApi, useFileTransfer } from '../../../shared/infrastructure/api/apiContext';
import type { ApiError } from '../../../shared/infrastructure/api/ApiError';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';

export type AttachmentSource = PhotoSource | 'pdf';

export interface AttachmentUpload {
  pickStatus: PickResult['status'] | undefined;
  isUploading: boolean;
  progress: number;
  error: ApiError | null;
  pickFile: (source: AttachmentSource) => void;
  retryUpload: () => void;
  /** Aborts a pending upload, or dismisses a failed one. */
  discardUpload: () => void;
}

export function useAttachmentUpload(onUploaded: (fileId: string) => void): AttachmentUpload {
  const api = useApi();
  const fileTransfer = useFileTransfer();
  const { photoPicker, documentPicker } = useDependencies();
  const query = { buildingId: useBuilding().id };
  const [pickResult, setPickResult] = useState<PickResult>();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);

  const mutation = useApiMutation({
    sendRequest: async (file: LocalFile) => {
      setProgress(0);
      abortController.current = new AbortController();
      return api.uploadFile({
        query,
        signal: abortController.current.signal,
        ...(await fileTransfer.buildUploadOptions(file, setProgress)),
      });
    },
    onSuccess: ({ id }) => onUploaded(id),
  });

  function uploadIfPicked(result: PickResult | undefined): void {
    setPickResult(result);
    if (result?.status === 'picked') {
      mutation.submitInput(result.file);
    }
  }

  function discardUpload(): void {
    abortController.current?.abort();
    mutation.clearError();
  }

  return {
    pickStatus: pickResult?.status,
    isUploading: mutation.isPending,
    progress,
    error: mutation.error,
    pickFile: async source =>
      uploadIfPicked(
        await (source === 'pdf'
          ? documentPicker.pickDocument('pdf')
          : photoPicker.pickPhoto(source)),
      ),
    retryUpload: () => uploadIfPicked(pickResult),
    discardUpload,
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../shared/application/AppDependencies';
import { useFileTransfer } from '../../../shared/infrastructure/api/apiContext';
import type { DownloadRoute } from '../../../shared/infrastructure/api/FileTransfer';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

const CONTENT_TYPES = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export interface SharedDownload {
  route: DownloadRoute;
  /** Runs of characters other than ASCII letters and digits become hyphens. */
  baseName: string;
  extension: keyof typeof CONTENT_TYPES;
}

export interface FileSharing {
  isPending: boolean;
  /** From 0 to 1. */
  progress: number;
  shareDownload: (download: SharedDownload) => void;
}

/** Downloads a file from the API and opens the share sheet with it. */
export function useFileSharing(): FileSharing {
  const { t } = useTranslation();
  const { shareSheet } = useDependencies();
  const fileTransfer = useFileTransfer();
  const showToast = useToast();
  const [progress, setProgress] = useState(0);

  const mutation = useApiMutation({
    sendRequest: async ({ route, baseName, extension }: SharedDownload) => {
      const name = `${baseName.match(/[A-Za-z0-9]+/g)?.join('-') ?? 'Nilayam'}.${extension}`;
      setProgress(0);
      const uri = await fileTransfer.downloadFile(route, {
        fileName: name,
        onProgress: setProgress,
      });
      return { data: { uri, name, type: CONTENT_TYPES[extension] } };
    },
    onSuccess: file => {
      shareSheet.shareFile(file).catch(() => showToast(t('shareFailed'), 'error'));
    },
    onError: useErrorToast(),
  });

  return { isPending: mutation.isPending, progress, shareDownload: mutation.submitInput };
}

import { useTranslation } from 'react-i18next';
import { useFileSharing, type SharedDownload } from '../../files';

interface DocumentSharing {
  /** Null unless the document is being rendered or downloaded. */
  progressText: string | null;
  shareDocument: () => void;
}

export function useDocumentSharing(download: SharedDownload): DocumentSharing {
  const { t } = useTranslation('reports');
  const { isPending, progress, shareDownload } = useFileSharing();
  const percentage = Math.round(progress * 100);
  const pendingText = percentage > 0 ? t('downloading', { percentage }) : t('preparing');

  return {
    progressText: isPending ? pendingText : null,
    shareDocument: () => shareDownload(download),
  };
}

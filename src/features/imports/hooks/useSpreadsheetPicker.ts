import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../shared/application/AppDependencies';
import type { LocalFile } from '../../../shared/application/ports/FileStore';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

export function useSpreadsheetPicker(onPicked: (file: LocalFile) => void): () => void {
  const { t } = useTranslation('imports');
  const { documentPicker } = useDependencies();
  const showToast = useToast();

  return async () => {
    const result = await documentPicker.pickDocument('any');
    if (result.status === 'picked') {
      onPicked(result.file);
    } else if (result.status !== 'cancelled') {
      showToast(t('pickFailed'), 'error');
    }
  };
}

import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../application/AppDependencies';
import { useToast } from '../overlays/ToastProvider';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const showToast = useToast();

  return text => {
    clipboard.copyText(text);
    showToast(t('copied', { text }));
  };
}

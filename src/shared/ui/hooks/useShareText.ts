import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../application/AppDependencies';
import { useToast } from '../overlays/ToastProvider';

export function useShareText(): (message: string) => Promise<void> {
  const { t } = useTranslation();
  const { shareSheet } = useDependencies();
  const showToast = useToast();

  return message => shareSheet.shareText(message).catch(() => showToast(t('shareFailed'), 'error'));
}

import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../application/AppDependencies';
import { formatPhone, getDialString } from '../../domain/phone';
import { useCopyText } from '../hooks/useCopyText';
import { IconButton } from './IconButton';

/** Opens the dialler. A device without one copies the number instead. */
export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const { urlOpener } = useDependencies();
  const copyText = useCopyText();

  async function startCall(): Promise<void> {
    if (!(await urlOpener.openUrl(`tel:${getDialString(phone)}`))) {
      copyText(formatPhone(phone));
    }
  }

  return <IconButton hasOutline icon={Phone} label={t('call', { name })} onPress={startCall} />;
}

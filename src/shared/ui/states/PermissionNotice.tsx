import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../application/AppDependencies';
import { Notice } from '../components/Notice';
import { PillButton } from '../components/PillButton';

/** `message` says what still works without the permission. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { urlOpener } = useDependencies();

  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      message={message}
      action={<PillButton label={t('openSettings')} onPress={() => urlOpener.openAppSettings()} />}
    />
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/ui/components/Notice';

export function UnreadSheetsNotice({ names }: { names: string[] }): ReactElement | null {
  const { t } = useTranslation('imports');
  if (names.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={t('unreadSheets', { names: names.join(', ') })}
    />
  );
}

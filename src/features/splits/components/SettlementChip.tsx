import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../shared/ui/components/StatusChip';

export function SettlementChip({ isSettled }: { isSettled: boolean }): ReactElement {
  const { t } = useTranslation('splits');
  return isSettled ? (
    <StatusChip tone="success" icon={Check} label={t('settled')} />
  ) : (
    <StatusChip tone="warning" icon={Clock} label={t('pending')} />
  );
}

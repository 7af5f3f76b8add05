import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../shared/ui/components/StatusChip';

const STATUS_STYLES = {
  paid: { tone: 'success', icon: Check },
  partial: { tone: 'warning', icon: CircleDashed },
  pending: { tone: 'destructive', icon: Clock },
  notBilled: { tone: 'neutral', icon: Minus },
  waived: { tone: 'neutral', icon: Ban },
} as const;

export type DisplayedStatus = keyof typeof STATUS_STYLES;

export function PaymentStatusChip({ status }: { status: DisplayedStatus }): ReactElement {
  const { t } = useTranslation(['collections', 'dues']);
  const label = status === 'waived' ? t('dues:waived') : t(`statuses.${status}`);

  return <StatusChip {...STATUS_STYLES[status]} label={label} />;
}

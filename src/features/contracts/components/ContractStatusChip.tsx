import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract, ContractStatus } from '../../../shared/infrastructure/api/generated';
import type { IconSource } from '../../../shared/ui/components/Icon';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import type { Tone } from '../../../shared/ui/theme/tokens';

export const STATUS_STYLES: Record<ContractStatus, { tone: Tone; icon: IconSource }> = {
  active: { tone: 'success', icon: Check },
  ending: { tone: 'warning', icon: Clock },
  ended: { tone: 'destructive', icon: CircleAlert },
  renewed: { tone: 'neutral', icon: RefreshCw },
};

export function ContractStatusChip({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation('contracts');
  const { status, remainingDayCount } = contract;
  const hasCountdown = status === 'ending' && remainingDayCount > 0;
  const label = hasCountdown
    ? t('remainingDays', { count: remainingDayCount })
    : t(`statuses.${status}`);

  return <StatusChip {...STATUS_STYLES[status]} label={label} />;
}

import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../shared/domain/calendar';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatWaterShare } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';
import { Text } from '../../../shared/ui/components/Text';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { ShareCalculation } from './ShareCalculation';

function isShareOverdue({ bill, due }: FlatWaterShare, today: CalendarDate): boolean {
  return !bill.reversed && (due?.remainingAmount ?? 0) > 0 && bill.dueDate < today;
}

function ShareStatus({ share }: { share: FlatWaterShare }): ReactElement | null {
  const { t } = useTranslation('water');
  const { formatDate } = useFormatters();
  const today = useToday();
  const { bill, due } = share;

  if (bill.reversed) {
    return <StatusChip tone="neutral" icon={Ban} label={t('mine.cancelled')} />;
  }
  if (!due) {
    return null;
  }
  if (isShareOverdue(share, today)) {
    return <StatusChip tone="destructive" icon={CircleAlert} label={t('mine.overdue')} />;
  }
  if (due.remainingAmount > 0) {
    return (
      <StatusChip
        tone="warning"
        icon={Clock}
        label={t('mine.due', { date: formatDate(bill.dueDate, 'dayMonth') })}
      />
    );
  }
  return (
    <StatusChip
      tone="success"
      icon={Check}
      label={due.waived ? t('mine.waived') : t('mine.paid')}
    />
  );
}

interface FlatShareCardProps {
  share: FlatWaterShare;
  onPay: () => void;
}

export function FlatShareCard({ share, onPay }: FlatShareCardProps): ReactElement {
  const { t } = useTranslation('water');
  const { formatDate } = useFormatters();
  const today = useToday();
  const { bill, due, amount } = share;

  return (
    <SummaryCard
      icon={Droplets}
      tone={bill.reversed ? 'neutral' : 'accent'}
      title={formatAmount(amount)}
      subtitle={t('bill.name', { month: formatDate(bill.month, 'monthYear') })}
      status={<ShareStatus share={share} />}
    >
      {isShareOverdue(share, today) && (
        <DetailRow label={t('bill.dueDate')} value={formatDate(bill.dueDate)} />
      )}
      {!bill.reversed && <ShareCalculation share={share} />}
      {due && due.amount !== amount && (
        <Text weight="medium">{t('mine.changed', { amount: formatAmount(due.amount) })}</Text>
      )}
      {due && due.remainingAmount > 0 && due.remainingAmount < due.amount && (
        <Text weight="medium">
          {t('mine.remaining', { amount: formatAmount(due.remainingAmount) })}
        </Text>
      )}
      {due && due.remainingAmount > 0 && <Button label={t('mine.pay')} onPress={onPay} />}
    </SummaryCard>
  );
}

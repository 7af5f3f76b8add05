import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { WaterBill } from '../../../shared/infrastructure/api/generated';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';
import { useUnitFormatters } from '../hooks/useUnitFormatters';

interface BillSummaryCardProps {
  bill: Pick<WaterBill, 'month' | 'totalCost' | 'totalConsumption' | 'flatCount' | 'dueDate'>;
  status?: ReactNode;
  children?: ReactNode;
}

export function BillSummaryCard({ bill, status, children }: BillSummaryCardProps): ReactElement {
  const { t } = useTranslation('water');
  const { formatDate } = useFormatters();
  const { formatConsumption } = useUnitFormatters();
  const { totalConsumption } = bill;
  const flats = t('bill.flatCount', { count: bill.flatCount });

  return (
    <SummaryCard
      icon={Droplets}
      tone="accent"
      title={formatAmount(bill.totalCost)}
      subtitle={t('bill.name', { month: formatDate(bill.month, 'monthYear') })}
      status={status}
    >
      <DetailRow
        label={t('bill.sharedBy')}
        value={totalConsumption ? flats : t('bill.equally', { flats })}
      />
      {totalConsumption !== null && (
        <DetailRow label={t('bill.totalUse')} value={formatConsumption(totalConsumption)} />
      )}
      <DetailRow label={t('bill.dueDate')} value={formatDate(bill.dueDate)} />
      {children}
    </SummaryCard>
  );
}

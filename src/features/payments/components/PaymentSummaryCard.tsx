import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { PaymentDetail } from '../../../shared/infrastructure/api/generated';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';
import { PAYMENT_METHOD_ICONS } from './paymentMethodIcons';

export function PaymentSummaryCard({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation('payments');
  const { formatDate } = useFormatters();
  const { deleted, method, receiptNumber } = payment;

  return (
    <SummaryCard
      icon={PAYMENT_METHOD_ICONS[method]}
      tone={deleted ? 'neutral' : 'success'}
      title={formatAmount(payment.amount)}
      subtitle={joinDetails(payment.flatLabel, t('receipt', { receiptNumber }))}
      status={deleted && <StatusChip tone="destructive" icon={Ban} label={t('void')} />}
    >
      <DetailRow label={t('month')} value={formatDate(payment.month, 'monthYear')} />
      <DetailRow label={t('date')} value={formatDate(payment.paidOn)} />
      <DetailRow label={t('method')} value={t(`methods.${method}`)} />
      {payment.ref ? <DetailRow label={t('reference')} value={payment.ref} /> : null}
      {payment.deletionReason ? (
        <DetailRow label={t('delete.reason')} value={payment.deletionReason} />
      ) : null}
    </SummaryCard>
  );
}

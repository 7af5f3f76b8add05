import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { PaymentMethod } from '../../../shared/infrastructure/api/generated';
import { RecordHistory } from '../../audit';

export function PaymentAuditHistory({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useTranslation('payments');
  const { formatDate } = useFormatters();

  return (
    <RecordHistory
      entityId={paymentId}
      fields={[
        { key: 'amount', label: t('amount'), formatValue: value => formatAmount(Number(value)) },
        {
          key: 'month',
          label: t('month'),
          formatValue: value => formatDate(String(value), 'shortMonthYear'),
        },
        { key: 'paidOn', label: t('date'), formatValue: value => formatDate(String(value)) },
        {
          key: 'method',
          label: t('method'),
          formatValue: value => t(`methods.${value as PaymentMethod}`),
        },
        { key: 'ref', label: t('reference'), formatValue: String },
      ]}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { PaymentMethod } from '../../../shared/infrastructure/api/generated';
import type { AuditedField } from '../../audit';

/** The audited fields that an expense and an income entry have in common. */
export function useBookEntryAuditFields(): [AuditedField, ...AuditedField[]] {
  const { t } = useTranslation(['payments', 'expenses']);
  const { formatDate } = useFormatters();

  return [
    { key: 'amount', label: t('amount'), formatValue: amount => formatAmount(Number(amount)) },
    { key: 'date', label: t('date'), formatValue: date => formatDate(String(date)) },
    { key: 'note', label: t('expenses:note'), formatValue: String },
    {
      key: 'method',
      label: t('method'),
      formatValue: method => t(`methods.${method as PaymentMethod}`),
    },
  ];
}

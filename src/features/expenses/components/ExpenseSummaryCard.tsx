import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Expense } from '../../../shared/infrastructure/api/generated';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';
import { CATEGORY_STYLES } from './categoryStyles';

export function ExpenseSummaryCard({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation(['expenses', 'payments']);
  const { formatDate } = useFormatters();
  const { category, deleted, method, vendorName } = expense;
  const { icon, tone } = CATEGORY_STYLES[category];

  return (
    <SummaryCard
      icon={icon}
      tone={deleted ? 'neutral' : tone}
      title={formatAmount(expense.amount)}
      subtitle={expense.note ?? t(`categories.${category}`)}
      status={deleted && <StatusChip tone="destructive" icon={Ban} label={t('deletedStatus')} />}
    >
      <DetailRow label={t('category')} value={t(`categories.${category}`)} />
      <DetailRow label={t('payments:date')} value={formatDate(expense.date)} />
      {vendorName ? <DetailRow label={t('vendor')} value={vendorName} /> : null}
      {method && <DetailRow label={t('paidBy')} value={t(`payments:methods.${method}`)} />}
    </SummaryCard>
  );
}

import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { IncomeEntry } from '../../../shared/infrastructure/api/generated';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';
import { INCOME_CATEGORY_ICONS } from './incomeCategoryIcons';

export function IncomeSummaryCard({ entry }: { entry: IncomeEntry }): ReactElement {
  const { t } = useTranslation(['income', 'expenses', 'payments']);
  const { formatDate } = useFormatters();
  const { category, amount, date, method, note, deleted } = entry;

  return (
    <SummaryCard
      title={formatAmount(amount)}
      subtitle={t(`categories.${category}`)}
      icon={INCOME_CATEGORY_ICONS[category]}
      tone={deleted ? 'neutral' : 'success'}
      status={deleted && <StatusChip tone="destructive" icon={Ban} label={t('expenses:deleted')} />}
    >
      <DetailRow label={t('payments:date')} value={formatDate(date)} />
      {method && <DetailRow label={t('payments:method')} value={t(`payments:methods.${method}`)} />}
      {note ? <DetailRow label={t('expenses:note')} value={note} /> : null}
    </SummaryCard>
  );
}

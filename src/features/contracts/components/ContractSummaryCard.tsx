import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Contract } from '../../../shared/infrastructure/api/generated';
import { Divider } from '../../../shared/ui/components/Card';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';
import { Text } from '../../../shared/ui/components/Text';
import { ContractStatusChip, STATUS_STYLES } from './ContractStatusChip';

export function ContractSummaryCard({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation('contracts');
  const { formatDate } = useFormatters();
  const { status, amount, pendingReminderDate, note } = contract;

  return (
    <SummaryCard
      icon={FileClock}
      tone={STATUS_STYLES[status].tone}
      title={contract.title}
      subtitle={t('until', { date: formatDate(contract.endDate) })}
      status={<ContractStatusChip contract={contract} />}
    >
      <DetailRow label={t('startDate')} value={formatDate(contract.startDate)} />
      {amount !== null && <DetailRow label={t('amount')} value={formatAmount(amount)} />}
      {(status === 'active' || status === 'ending') && (
        <DetailRow
          label={t('reminder')}
          value={pendingReminderDate ? formatDate(pendingReminderDate) : t('reminderSent')}
        />
      )}
      {note ? (
        <>
          <Divider />
          <Text>{note}</Text>
        </>
      ) : null}
    </SummaryCard>
  );
}

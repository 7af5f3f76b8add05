import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Due } from '../../../shared/infrastructure/api/generated';
import { AmountRow, DetailRow } from '../../../shared/ui/components/DetailRow';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { SwitchField } from '../../../shared/ui/forms/SwitchField';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { RecordHistory } from '../../audit';
import { useDueLabel, useFlatBalanceQuery, useMonthDuesQuery } from '../../payments';
import { DUE_STYLES } from '../components/dueStyles';
import { useDueForm } from '../hooks/useDueForm';

function DueForm({ due }: { due: Due }): ReactElement {
  const { t } = useTranslation(['dues', 'common']);
  const { formatDate } = useFormatters();
  const getDueLabel = useDueLabel();
  const flat = useFlatBalanceQuery(due.flatId).data;
  const form = useDueForm(due);

  return (
    <FormScreen
      title={t('edit.title')}
      subtitle={joinDetails(flat?.flatLabel, flat?.ownerName)}
      form={form}
      submitLabel={t('common:save')}
    >
      <SummaryCard
        {...DUE_STYLES[due.kind]}
        title={formatAmount(due.amount)}
        subtitle={getDueLabel(due)}
      >
        <DetailRow label={t('dueDate')} value={formatDate(due.dueDate)} />
        <AmountRow label={t('edit.paid')} amount={due.paidAmount} />
      </SummaryCard>
      <SwitchField
        control={form.control}
        name="waived"
        label={t('edit.waive')}
        hint={t('edit.waiveHint')}
      />
      {!form.isWaived && (
        <AmountField
          isProminent
          canBeZero
          control={form.control}
          name="amount"
          label={t('amount')}
        />
      )}
      {due.version > 1 && <RecordHistory entityId={due.id} />}
    </FormScreen>
  );
}

export function EditDueScreen({
  route,
}: StaticScreenProps<{ flatId: string; month: Month; dueId: string }>): ReactElement {
  const { t } = useTranslation('dues');
  const { flatId, month, dueId } = route.params;

  function renderForm(dues: Due[]): ReactElement {
    const due = dues.find(({ id }) => id === dueId);
    return due ? (
      <DueForm due={due} />
    ) : (
      <Screen header={<ScreenHeader title={t('edit.title')} />}>
        <ScrollContent>
          <EmptyState
            icon={SearchX}
            title={t('edit.removedTitle')}
            message={t('edit.removedMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <FormLoader title={t('edit.title')} query={useMonthDuesQuery(flatId, month)}>
      {renderForm}
    </FormLoader>
  );
}

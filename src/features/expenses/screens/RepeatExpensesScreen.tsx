import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, type Month } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { RepeatCandidate } from '../../../shared/infrastructure/api/generated';
import { AmountBanner } from '../../../shared/ui/components/AmountBanner';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Section } from '../../../shared/ui/components/Section';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { BulkResultsScreen } from '../../../shared/ui/layout/BulkResultsScreen';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { RepeatItemRow } from '../components/RepeatItemRow';
import { useRepeatCandidatesQuery } from '../hooks/queries';
import { useRepeatExpensesForm } from '../hooks/useRepeatExpensesForm';

function RepeatExpensesForm({
  month,
  candidates,
}: {
  month: Month;
  candidates: RepeatCandidate[];
}): ReactElement {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const form = useRepeatExpensesForm(candidates);
  const title = t('repeat.title');
  const previousMonth = formatDate(addMonths(month, -1), 'month');

  if (form.resultRows) {
    return (
      <BulkResultsScreen
        title={title}
        advice={t('repeat.partialMessage')}
        rows={form.resultRows}
        onDone={navigation.goBack}
      />
    );
  }

  if (form.items.length === 0) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <ScrollContent>
          <EmptyState
            icon={Repeat}
            title={t('repeat.emptyTitle')}
            message={t('repeat.emptyMessage', { month: previousMonth })}
            action={{
              label: t('add'),
              icon: Plus,
              onPress: () => navigation.dispatch(StackActions.replace('AddExpense', { month })),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={
        form.selectedCount > 0
          ? t('repeat.action', { count: form.selectedCount })
          : t('repeat.emptyAction')
      }
      offlineMessage={t('offline')}
    >
      <AmountBanner
        label={t('repeat.total', { month: formatDate(month, 'month') })}
        amount={form.totalAmount}
      />
      <Section title={t('repeat.source', { month: previousMonth })}>
        <RowGroup>
          {form.items.map((item, index) => (
            <RepeatItemRow key={item.source.id} control={form.control} item={item} index={index} />
          ))}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}

export function RepeatExpensesScreen({ route }: StaticScreenProps<{ month: Month }>): ReactElement {
  const { t } = useTranslation('expenses');
  const { month } = route.params;
  const query = useRepeatCandidatesQuery(month);

  return (
    <FormLoader title={t('repeat.title')} query={query} offlineMessage={t('offline')}>
      {candidates => <RepeatExpensesForm month={month} candidates={candidates} />}
    </FormLoader>
  );
}

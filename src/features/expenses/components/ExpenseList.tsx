import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Expense } from '../../../shared/infrastructure/api/generated';
import { AmountListRow } from '../../../shared/ui/components/AmountListRow';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { CardList } from '../../../shared/ui/layout/CardList';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import { LoadMoreButton } from '../../../shared/ui/states/LoadMoreButton';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';
import type { ExpensesViewModel } from '../hooks/useExpensesScreen';
import { CategoryBreakdownCard } from './CategoryBreakdownCard';
import { CATEGORY_STYLES } from './categoryStyles';

function ExpenseRow({
  expense,
  shouldShowYear,
}: {
  expense: Expense;
  shouldShowYear: boolean;
}): ReactElement {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { icon, tone } = CATEGORY_STYLES[expense.category];
  const categoryLabel = t(`categories.${expense.category}`);

  return (
    <AmountListRow
      title={expense.note ?? categoryLabel}
      subtitle={joinDetails(
        formatDate(expense.date, shouldShowYear ? undefined : 'dayMonth'),
        expense.vendorName ?? (expense.note && categoryLabel),
      )}
      leading={<IconTile icon={icon} tone={expense.deleted ? 'neutral' : tone} />}
      amount={expense.amount}
      isVoid={expense.deleted}
      onPress={() => navigation.navigate('Expense', { expenseId: expense.id })}
    />
  );
}

function MonthOverview({
  month,
  summaryQuery,
  canRepeat,
  openRepeatForm,
}: ExpensesViewModel): ReactElement {
  const { t } = useTranslation('expenses');
  const { data: summary, error } = summaryQuery;

  return (
    <View className="gap-2 pb-2">
      {summary ? (
        <CategoryBreakdownCard month={month} summary={summary} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <SectionHeader
        title={summary ? t('expenseCount', { count: summary.expenseCount }) : t('title')}
        action={
          canRepeat && (
            <PillButton icon={Repeat} label={t('repeat.title')} onPress={openRepeatForm} />
          )
        }
      />
    </View>
  );
}

export function ExpenseList(viewModel: ExpensesViewModel): ReactElement {
  const { query, isFiltered, isSearchingAllMonths, clearFilters } = viewModel;

  return (
    <CardList
      canRefresh
      items={query.data ?? []}
      getKey={expense => expense.id}
      renderRow={expense => <ExpenseRow expense={expense} shouldShowYear={isSearchingAllMonths} />}
      header={isFiltered ? null : <MonthOverview {...viewModel} />}
      emptyState={<NoResultsState onClearFilters={clearFilters} />}
      footer={<LoadMoreButton query={query} />}
    />
  );
}

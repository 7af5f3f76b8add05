import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/components/Button';
import { MonthSelector } from '../../../shared/ui/components/MonthSelector';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useLastUpdatedText } from '../../../shared/ui/states/useLastUpdatedText';
import { ExpenseFilterBar } from '../components/ExpenseFilterBar';
import { ExpenseList } from '../components/ExpenseList';
import { NoExpensesState } from '../components/NoExpensesState';
import { SearchScopeChips } from '../components/SearchScopeChips';
import { useExpensesScreen } from '../hooks/useExpensesScreen';

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation('expenses');
  const viewModel = useExpensesScreen();
  const { query, month, setMonth, isAdmin, isFiltered } = viewModel;
  const lastUpdated = useLastUpdatedText(query);
  const hasRows = Boolean(query.data?.length);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={lastUpdated}
          action={<MonthSelector value={month} onChange={setMonth} />}
        />
      }
      footer={
        isAdmin &&
        hasRows && <Button icon={Plus} label={t('add')} onPress={viewModel.openAddForm} />
      }
    >
      {viewModel.canFilter && <ExpenseFilterBar {...viewModel} />}
      {viewModel.searchText.trim() !== '' && <SearchScopeChips {...viewModel} />}
      <QueryBoundary
        query={{ ...query, refetch: viewModel.refetchMonth }}
        skeleton={{ hasSummary: !isFiltered }}
        offlineMessage={isAdmin ? t('offline') : undefined}
      >
        {() =>
          hasRows || isFiltered ? (
            <ExpenseList {...viewModel} />
          ) : (
            <NoExpensesState {...viewModel} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

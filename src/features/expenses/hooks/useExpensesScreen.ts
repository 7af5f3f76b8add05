import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import type {
  Expense,
  ExpenseCategory,
  ExpenseSummary,
} from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import type { ApiQuery, PagedApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { useDebouncedValue } from '../../../shared/ui/hooks/useDebouncedValue';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useExpensesQuery, useExpenseSummaryQuery } from './queries';

export type ExpenseFilter = ExpenseCategory | 'all' | 'deleted';
export type SearchScope = 'month' | 'allMonths';

export interface ExpensesViewModel {
  isAdmin: boolean;
  month: Month;
  setMonth: (month: Month) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  isSearchingAllMonths: boolean;
  searchScope: SearchScope;
  setSearchScope: (scope: SearchScope) => void;
  filter: ExpenseFilter;
  setFilter: (filter: ExpenseFilter) => void;
  isFiltered: boolean;
  canFilter: boolean;
  clearFilters: () => void;
  query: PagedApiQuery<Expense>;
  summaryQuery: ApiQuery<ExpenseSummary>;
  /** Refetches the list together with the summary, so that their totals agree. */
  refetchMonth: () => Promise<unknown>;
  canRepeat: boolean;
  openAddForm: () => void;
  openRepeatForm: () => void;
}

export function useExpensesScreen(): ExpensesViewModel {
  const navigation = useNavigation();
  const { role, startMonth } = useBuilding();
  const currentMonth = useCurrentMonth();
  const [selectedMonth, setMonth] = useState<Month>();
  const [searchText, setSearchText] = useState('');
  const [searchScope, setSearchScope] = useState<SearchScope>('month');
  const [filter, setFilter] = useState<ExpenseFilter>('all');

  const month = selectedMonth ?? currentMonth;
  const search = useDebouncedValue(searchText.trim().slice(0, LIMITS.maxNameLength));
  const isSearchingAllMonths = search !== '' && searchScope === 'allMonths';
  const summaryQuery = useExpenseSummaryQuery(month);
  const query = useExpensesQuery({
    month: isSearchingAllMonths ? undefined : month,
    search: search || undefined,
    category: filter === 'all' || filter === 'deleted' ? undefined : filter,
    state: filter === 'deleted' ? 'deleted' : 'active',
  });

  const isAdmin = role === 'admin';
  const isFiltered = filter !== 'all' || search !== '';
  const hasOtherMonths = currentMonth > startMonth;
  const { expenseCount = 0, deletedCount = 0 } = summaryQuery.data ?? {};

  return {
    isAdmin,
    month,
    setMonth: newMonth => {
      setMonth(newMonth);
      setSearchScope('month');
    },
    searchText,
    setSearchText,
    isSearchingAllMonths,
    searchScope,
    setSearchScope,
    filter,
    setFilter,
    isFiltered,
    canFilter: isFiltered || hasOtherMonths || expenseCount > 0 || (isAdmin && deletedCount > 0),
    clearFilters: () => {
      setSearchText('');
      setFilter('all');
    },
    query,
    summaryQuery,
    refetchMonth: () => Promise.all([query.refetch(), summaryQuery.refetch()]),
    canRepeat: isAdmin && month > startMonth,
    openAddForm: () => navigation.navigate('AddExpense', { month }),
    openRepeatForm: () => navigation.navigate('RepeatExpenses', { month }),
  };
}

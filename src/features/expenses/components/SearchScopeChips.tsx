import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import type { ExpensesViewModel, SearchScope } from '../hooks/useExpensesScreen';

export function SearchScopeChips({
  month,
  searchScope,
  setSearchScope,
}: ExpensesViewModel): ReactElement {
  const { t } = useTranslation('expenses');
  const { formatDate } = useFormatters();

  return (
    <FilterChips<SearchScope>
      label={t('searchScope')}
      options={[
        { value: 'month', label: formatDate(month, 'monthYear') },
        { value: 'allMonths', label: t('allMonths') },
      ]}
      value={searchScope}
      onChange={setSearchScope}
    />
  );
}

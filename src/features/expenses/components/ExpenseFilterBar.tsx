import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dropdown } from '../../../shared/ui/components/Dropdown';
import type { Option } from '../../../shared/ui/components/options';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import { WrappingRow } from '../../../shared/ui/components/WrappingRow';
import type { ExpenseFilter, ExpensesViewModel } from '../hooks/useExpensesScreen';
import { useCategoryOptions } from './useCategoryOptions';

const MIN_SEARCH_WIDTH = 160;

export function ExpenseFilterBar({
  isAdmin,
  searchText,
  setSearchText,
  filter,
  setFilter,
}: ExpensesViewModel): ReactElement {
  const { t } = useTranslation('expenses');
  const options: Option<ExpenseFilter>[] = [
    { value: 'all', label: t('all'), icon: List },
    ...useCategoryOptions(),
  ];
  if (isAdmin) {
    options.push({ value: 'deleted', label: t('deleted'), icon: Trash });
  }

  return (
    <WrappingRow
      className="px-5 pb-3"
      minTextWidth={MIN_SEARCH_WIDTH}
      trailing={
        <Dropdown label={t('filter')} options={options} value={filter} onChange={setFilter} />
      }
    >
      <SearchInput
        placeholder={t('searchPlaceholder')}
        value={searchText}
        onChange={setSearchText}
      />
    </WrappingRow>
  );
}

import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dropdown } from '../../../shared/ui/components/Dropdown';
import type { Option } from '../../../shared/ui/components/options';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import type { ExpenseFilter, ExpensesViewModel } from '../hooks/useExpensesScreen';
import { useCategoryOptions } from './useCategoryOptions';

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
    <View className="flex-row gap-2 px-5 pb-3">
      <View className="flex-1">
        <SearchInput
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <Dropdown label={t('filter')} options={options} value={filter} onChange={setFilter} />
    </View>
  );
}

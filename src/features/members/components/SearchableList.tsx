import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matchesSearch } from '../../../shared/domain/search';
import { SearchInput } from '../../../shared/ui/components/SearchInput';
import { CardList, type CardListProps } from '../../../shared/ui/layout/CardList';
import { NoResultsState } from '../../../shared/ui/states/NoResultsState';

interface SearchableListProps<Item> extends CardListProps<Item> {
  getSearchValues: (item: Item) => (string | null)[];
}

/** A list of people with a search by name or flat. */
export function SearchableList<Item>({
  getSearchValues,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  const { t } = useTranslation('members');
  const [searchText, setSearchText] = useState('');
  if (listProps.items.length === 0) {
    return <CardList {...listProps} />;
  }

  return (
    <>
      <View className="px-5 pb-3">
        <SearchInput
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <CardList
        {...listProps}
        items={listProps.items.filter(item => matchesSearch(searchText, getSearchValues(item)))}
        emptyState={<NoResultsState onClearFilters={() => setSearchText('')} />}
      />
    </>
  );
}

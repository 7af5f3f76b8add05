import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { matchesSearch } from '../../domain/search';
import { SearchInput } from '../components/SearchInput';
import { CardList, type CardListProps } from './CardList';
import { NoResultsState } from '../states/NoResultsState';

interface SearchableListProps<Item> extends CardListProps<Item> {
  searchPlaceholder: string;
  getSearchValues: (item: Item) => (string | null)[];
}

/** A `CardList` below a search input that filters its items. An empty list has no input. */
export function SearchableList<Item>({
  searchPlaceholder,
  getSearchValues,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  const [searchText, setSearchText] = useState('');
  if (listProps.items.length === 0) {
    return <CardList {...listProps} />;
  }

  return (
    <>
      <View className="px-5 pb-3">
        <SearchInput placeholder={searchPlaceholder} value={searchText} onChange={setSearchText} />
      </View>
      <CardList
        {...listProps}
        items={listProps.items.filter(item => matchesSearch(searchText, getSearchValues(item)))}
        emptyState={<NoResultsState onClearFilters={() => setSearchText('')} />}
      />
    </>
  );
}

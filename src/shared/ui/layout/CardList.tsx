import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

export interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState?: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  canRefresh?: boolean;
  onEndReached?: () => void;
}

/** A virtualized list whose rows together look like one card. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  emptyState,
  header,
  footer,
  canRefresh,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh();

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const topClass = index === 0 ? 'rounded-t-2xl border-t' : '';
    const bottomClass = index === items.length - 1 ? 'rounded-b-2xl' : '';
    return (
      <View
        className={`overflow-hidden border-x border-b border-border bg-card ${topClass} ${bottomClass}`}
      >
        {renderRow(item)}
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      refreshControl={canRefresh ? refreshControl : undefined}
      onEndReached={onEndReached}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-5 pb-5"
    />
  );
}

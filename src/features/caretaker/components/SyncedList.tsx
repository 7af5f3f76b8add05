import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardList } from '../../../shared/ui/layout/CardList';
import { useSnapshotRefresh } from '../hooks/useSnapshotRefresh';
import { OfflineNote } from './OfflineNote';
import { PictureMessage, type PictureMessageProps } from './PictureMessage';
import { SyncBanner } from './SyncBanner';

interface SyncedListProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  emptyMessage: PictureMessageProps;
}

/** Records from the snapshot and the queue, below the sync state. It keeps the snapshot fresh. */
export function SyncedList<Item extends { id: string }>({
  items,
  renderRow,
  emptyMessage,
}: SyncedListProps<Item>): ReactElement {
  useSnapshotRefresh();

  return (
    <CardList
      canRefresh
      items={items}
      getKey={item => item.id}
      renderRow={renderRow}
      header={
        <View className="gap-2 pb-3">
          <SyncBanner />
          <OfflineNote />
        </View>
      }
      emptyState={<PictureMessage {...emptyMessage} />}
    />
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../shared/ui/components/ListRow';

type ActionRowProps = ComponentProps<typeof ListRow> & { action: ReactElement };

/** Renders `action` beside the row, because screen readers skip a button within a button. */
export function ActionRow({ action, ...rowProps }: ActionRowProps): ReactElement {
  return (
    <View className="flex-row items-center pr-4">
      <View className="flex-1">
        <ListRow {...rowProps} hasChevron={false} />
      </View>
      {action}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Vendor } from '../../../shared/infrastructure/api/generated';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { CallButton } from '../../../shared/ui/components/CallButton';
import { ListRow } from '../../../shared/ui/components/ListRow';

/** The call button is a sibling of the row, so that a screen reader reaches both. */
export function VendorRow({
  vendor,
  onPress,
}: {
  vendor: Vendor;
  onPress?: () => void;
}): ReactElement {
  const { name, trade, phone } = vendor;

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={name}
          subtitle={trade}
          leading={<Avatar name={name} />}
          hasChevron={false}
          onPress={onPress}
        />
      </View>
      {phone ? (
        <View className="pr-4">
          <CallButton name={name} phone={phone} />
        </View>
      ) : null}
    </View>
  );
}

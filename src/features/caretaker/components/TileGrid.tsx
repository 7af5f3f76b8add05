import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Two columns of tiles. Each child needs a `key`. */
export function TileGrid({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {children.map(tile => (
        <View key={tile.key} className="w-1/2 p-1.5">
          {tile}
        </View>
      ))}
    </View>
  );
}

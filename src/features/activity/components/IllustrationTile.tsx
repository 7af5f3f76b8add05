import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Illustration } from '../../caretaker';

export function IllustrationTile({
  illustration: Picture,
}: {
  illustration: Illustration;
}): ReactElement {
  return (
    <View className="rounded-xl bg-thumbnail p-0.5">
      <Picture width={36} />
    </View>
  );
}

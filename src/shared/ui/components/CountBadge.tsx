import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5">
      <Text size="caption" weight="bold" color="primary-foreground" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

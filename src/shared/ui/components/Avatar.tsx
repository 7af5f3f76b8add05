import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const initials = name
    .split(/[\s.]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();

  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-accent">
      <Text weight="bold" color="accent-foreground" allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

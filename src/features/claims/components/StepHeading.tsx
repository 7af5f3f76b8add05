import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui/components/Text';

export function StepHeading({ number, title }: { number: number; title: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 pt-1">
      <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent">
        <Text weight="bold" color="accent-foreground" maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
      </View>
      <Text role="heading" size="row" weight="bold" className="flex-1">
        {title}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TouchTarget } from './TouchTarget';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Fills its touch target, and shares the width of its row with its siblings. */
  isLarge?: boolean;
}

export function Chip({ label, isSelected, onPress, isLarge }: ChipProps): ReactElement {
  const colorClass = isSelected ? 'border-primary bg-primary' : 'border-border bg-card';
  const sizeClass = isLarge ? 'min-h-12 grow px-2' : 'min-h-9 px-3.5';

  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`max-w-full justify-center ${isLarge ? 'grow' : ''}`}
    >
      <View className={`justify-center rounded-[28px] border py-1 ${sizeClass} ${colorClass}`}>
        <Text
          size={isLarge ? 'row' : 'body'}
          weight="medium"
          color={isSelected ? 'primary-foreground' : 'foreground'}
          className="text-center"
        >
          {label}
        </Text>
      </View>
    </TouchTarget>
  );
}

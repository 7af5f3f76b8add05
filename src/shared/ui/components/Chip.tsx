import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TouchTarget } from './TouchTarget';

/** A large or extra large chip shares the width of its row with its siblings. */
const SIZES = {
  regular: { targetClass: '', pillClass: 'min-h-9 px-3.5', fontSize: 'body' },
  large: { targetClass: 'grow', pillClass: 'min-h-12 grow px-2', fontSize: 'row' },
  extraLarge: {
    targetClass: 'grow',
    pillClass: 'min-h-14 grow min-w-[88px] px-3',
    fontSize: 'large',
  },
} as const;

export type ChipSize = keyof typeof SIZES;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  size?: ChipSize;
}

export function Chip({ label, isSelected, onPress, size = 'regular' }: ChipProps): ReactElement {
  const colorClass = isSelected ? 'border-primary bg-primary' : 'border-border bg-card';
  const { targetClass, pillClass, fontSize } = SIZES[size];

  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`max-w-full justify-center ${targetClass}`}
    >
      <View className={`justify-center rounded-[28px] border py-1 ${pillClass} ${colorClass}`}>
        <Text
          size={fontSize}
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

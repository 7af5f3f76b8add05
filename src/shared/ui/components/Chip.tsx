import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A large chip shares the width of its row with its siblings. */
  isLarge?: boolean;
}

export function Chip({ label, isSelected, onPress, isLarge }: ChipProps): ReactElement {
  const colorClass = isSelected ? 'border-primary bg-primary' : 'border-border bg-card';
  const sizeClass = isLarge ? 'min-h-12 px-2' : 'min-h-9 px-3.5';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 justify-center active:opacity-70 ${isLarge ? 'flex-1' : ''}`}
    >
      <View className={`justify-center rounded-full border ${sizeClass} ${colorClass}`}>
        <Text
          size={isLarge ? 'row' : 'body'}
          weight="medium"
          color={isSelected ? 'primary-foreground' : 'foreground'}
          className="text-center"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, type ChipSize } from './Chip';
import type { ChoiceProps } from './options';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  size = 'large',
}: ChoiceProps<Value> & { size?: ChipSize }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map(option => (
        <Chip
          key={option.label}
          size={size}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip, type ChipSize } from './Chip';
import type { ChoiceProps } from './options';

const MIN_SEGMENT_WIDTH = 82;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  size = 'large',
}: ChoiceProps<Value> & { size?: ChipSize }): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <View
          key={option.label}
          className="grow"
          style={{ flexBasis: MIN_SEGMENT_WIDTH * fontScale }}
        >
          <Chip
            size={size}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './options';

/** Segments have equal widths. With enlarged text they fit their labels and wrap instead. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const widthClass = useWindowDimensions().fontScale > 1 ? 'max-w-full grow' : 'flex-1';

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <View key={option.label} className={widthClass}>
          <Chip
            isLarge
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

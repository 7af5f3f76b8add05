import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './options';

/** Scrolls to the edges of the screen, so it must be rendered outside the gutter. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ChoiceProps } from '../../../shared/ui/components/options';
import { Text } from '../../../shared/ui/components/Text';

export function SectionTabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="mb-3 flex-row border-b border-border px-5">
      {options.map(option => {
        const isSelected = option.value === value;
        const borderClass = isSelected ? 'border-primary' : 'border-background';
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 justify-center border-b-2 active:opacity-60 ${borderClass}`}
          >
            <Text
              size="row"
              weight="medium"
              color={isSelected ? 'primary' : 'muted-foreground'}
              className="text-center"
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

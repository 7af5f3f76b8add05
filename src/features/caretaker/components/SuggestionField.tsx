import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../shared/ui/components/Chip';
import { Input } from '../../../shared/ui/components/Input';
import { Text } from '../../../shared/ui/components/Text';

interface SuggestionFieldProps {
  label: string;
  value: string;
  maxLength: number;
  isMultiline?: boolean;
  suggestionsLabel: string;
  suggestions: string[];
  onChange: (value: string) => void;
}

/** A text field that can be filled without typing. */
export function SuggestionField({
  label,
  value,
  maxLength,
  isMultiline,
  suggestionsLabel,
  suggestions,
  onChange,
}: SuggestionFieldProps): ReactElement {
  return (
    <View className="gap-2">
      <Text size="large" weight="medium">
        {label}
      </Text>
      <Input
        isProminent
        aria-label={label}
        value={value}
        maxLength={maxLength}
        multiline={isMultiline}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <View role="radiogroup" aria-label={suggestionsLabel} className="flex-row flex-wrap gap-2">
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              size="extraLarge"
              label={suggestion}
              isSelected={suggestion === value}
              onPress={() => onChange(suggestion === value ? '' : suggestion)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Input } from '../../../shared/ui/components/Input';
import { Text } from '../../../shared/ui/components/Text';

interface LargeFieldProps {
  label: string;
  value: string;
  maxLength: number;
  isMultiline?: boolean;
  onChange: (value: string) => void;
}

export function LargeField({
  label,
  value,
  maxLength,
  isMultiline,
  onChange,
}: LargeFieldProps): ReactElement {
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
    </View>
  );
}

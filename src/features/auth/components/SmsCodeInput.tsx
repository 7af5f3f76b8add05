import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { Text } from '../../../shared/ui/components/Text';

interface SmsCodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
}

/** One input over the digit cells, so that paste and SMS autofill deliver the whole code. */
export function SmsCodeInput({
  label,
  value,
  isInvalid,
  onChange,
}: SmsCodeInputProps): ReactElement {
  function getBorderClass(index: number): string {
    if (isInvalid) {
      return 'border-2 border-destructive';
    }
    return index === value.length ? 'border-2 border-primary' : 'border border-border';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: LIMITS.smsCodeLength }, (_, index) => (
          <View
            key={index}
            className={`min-h-[60px] flex-1 items-center justify-center rounded-xl bg-card ${getBorderClass(index)}`}
          >
            <Text size="title" weight="bold">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* iOS sends no touches to a view whose opacity is below 0.01. */}
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={onChange}
        className="absolute inset-0 text-card opacity-[0.02]"
      />
    </View>
  );
}

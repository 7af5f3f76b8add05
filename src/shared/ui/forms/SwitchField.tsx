import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { TouchTarget } from '../components/TouchTarget';
import type { FormFieldProps } from './Field';

/** The whole row is the touch target. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, boolean>): ReactElement {
  const { field } = useController({ control, name });
  const trackClass = field.value ? 'items-end bg-primary' : 'items-start bg-muted-foreground';

  return (
    <TouchTarget
      role="switch"
      aria-label={label}
      aria-checked={field.value}
      accessibilityHint={hint}
      onPress={() => field.onChange(!field.value)}
      minHeight={52}
      className="mt-1 flex-row items-center gap-3 rounded-xl border border-border bg-card px-4 py-3"
    >
      <View className="flex-1">
        <Text size="row" weight="medium">
          {label}
        </Text>
        {hint ? <Text color="muted-foreground">{hint}</Text> : null}
      </View>
      <View className={`w-12 rounded-full p-[3px] ${trackClass}`}>
        <View className="h-[22px] w-[22px] rounded-full bg-card" />
      </View>
    </TouchTarget>
  );
}

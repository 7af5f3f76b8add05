import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import type { Option } from '../components/options';
import { Text } from '../components/Text';
import { Field, type FormFieldProps } from './Field';

interface TileFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: Option<string>[];
}

const MAX_SINGLE_ROW_OPTIONS = 4;

/** A single choice among a few options, each shown as an icon with a label. */
export function TileField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labels
}: TileFieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  const widthClass = options.length > MAX_SINGLE_ROW_OPTIONS ? 'basis-[30%]' : 'basis-[20%]';

  return (
    <Field {...labels}>
      <View role="radiogroup" aria-label={labels.label} className="flex-row flex-wrap gap-2">
        {options.map(option => {
          const isSelected = option.value === field.value;
          const color = isSelected ? 'accent-foreground' : 'foreground';
          const colorClass = isSelected ? 'border-primary bg-accent' : 'border-border bg-card';
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(option.value)}
              className={`min-h-[66px] grow items-center justify-center gap-1 rounded-xl border px-1 py-2 active:opacity-70 ${widthClass} ${colorClass}`}
            >
              {option.icon && <Icon source={option.icon} size={22} color={color} />}
              <Text weight="medium" color={color} className="text-center">
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

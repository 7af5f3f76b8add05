import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '../components/Icon';
import type { Option } from '../components/options';
import { Text } from '../components/Text';
import { Field, type FormFieldProps } from './Field';

interface TileFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: Option<string>[];
}

const MAX_SINGLE_ROW_OPTIONS = 4;
const NARROW_TILE_WIDTH = 62;
const WIDE_TILE_WIDTH = 86;

/** A single choice among a few options, each shown as an icon with a label. */
export function TileField<Values extends FieldValues>({
  control,
  name,
  options,
  ...labels
}: TileFieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  const { fontScale } = useWindowDimensions();
  const minTileWidth =
    options.length > MAX_SINGLE_ROW_OPTIONS ? WIDE_TILE_WIDTH : NARROW_TILE_WIDTH;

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
              className={`min-h-[66px] shrink grow items-center justify-center gap-1 rounded-xl border px-1 py-2 active:opacity-70 ${colorClass}`}
              style={{ flexBasis: minTileWidth * fontScale }}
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

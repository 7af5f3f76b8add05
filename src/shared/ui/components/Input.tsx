import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONT_SIZES } from '../theme/tokens';
import { useThemeColors } from '../theme/useThemeColors';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isCompact?: boolean;
  /** Large bold text, for an amount or a code. */
  isProminent?: boolean;
}

function getBorderClass(isFocused: boolean, isInvalid: boolean): string {
  if (isInvalid) {
    return 'border-2 border-destructive';
  }
  // The padding replaces the thinner border's missing pixel, so that focus does not move the text.
  return isFocused ? 'border-2 border-primary' : 'border border-border p-px';
}

export function Input({
  leading,
  trailing,
  isInvalid = false,
  isCompact,
  isProminent,
  className = '',
  ...inputProps
}: InputProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const singleLineClass = isCompact ? '-my-0.5 min-h-11 py-1' : 'min-h-12 py-3';
  const heightClass = inputProps.multiline ? 'max-h-48 min-h-24 py-3' : singleLineClass;
  const textStyle = {
    fontSize: isProminent ? FONT_SIZES.title : FONT_SIZES.row,
    fontWeight: isProminent ? '700' : '400',
  } as const;

  return (
    <View className={`rounded-xl bg-card ${getBorderClass(isFocused, isInvalid)}`}>
      <View className="flex-row items-center gap-2.5 px-3.5">
        {leading}
        <TextInput
          placeholderTextColor={colors['muted-foreground']}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          className={`min-w-0 flex-1 px-0 text-foreground ${heightClass} ${className}`}
          style={textStyle}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </View>
  );
}

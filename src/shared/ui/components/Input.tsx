import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useDensity } from '../theme/density';
import { FONT_SIZES, MAX_FONT_SCALES } from '../theme/tokens';
import { useThemeColors } from '../theme/useThemeColors';

const MULTILINE_MIN_HEIGHT = 92;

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
  const { minFontSize, minTargetSize } = useDensity();
  const size = isProminent ? 'title' : 'row';
  const textStyle = {
    minHeight: inputProps.multiline ? MULTILINE_MIN_HEIGHT : minTargetSize,
    fontSize: Math.max(FONT_SIZES[size], minFontSize),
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
          maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
          {...inputProps}
          className={`max-h-48 min-w-0 flex-1 px-0 text-foreground ${isCompact ? '-my-0.5 py-1' : 'my-0.5 py-2.5'} ${className}`}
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

import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useDensity } from '../theme/density';
import { FONT_SIZES, MAX_FONT_SCALES, type ColorToken, type FontSize } from '../theme/tokens';
import { useThemeColors } from '../theme/useThemeColors';

const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const;

/** Native text is clipped to its line box, and Devanagari and Telugu marks extend past a Latin one. */
const INDIC_LINE_HEIGHT_RATIO = 1.6;
const LATIN_LINE_HEIGHT_RATIO = 1.35;
const INDIC_SCRIPT_PATTERN = /[\u0904-\u0DFF]/;

export interface TextProps extends NativeTextProps {
  size?: FontSize;
  weight?: keyof typeof FONT_WEIGHTS;
  color?: ColorToken;
}

export function containsIndicScript(children: ReactNode): boolean {
  return Children.toArray(children).some(
    child => typeof child === 'string' && INDIC_SCRIPT_PATTERN.test(child),
  );
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'foreground',
  ...textProps
}: TextProps): ReactElement {
  const colors = useThemeColors();
  const fontSize = Math.max(FONT_SIZES[size], useDensity().minFontSize);
  const isIndic = containsIndicScript(textProps.children);
  const lineHeightRatio = isIndic ? INDIC_LINE_HEIGHT_RATIO : LATIN_LINE_HEIGHT_RATIO;
  const style = {
    color: colors[color],
    fontSize,
    fontWeight: FONT_WEIGHTS[weight],
    lineHeight: Math.ceil(fontSize * lineHeightRatio),
  };

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
      {...textProps}
      style={[style, textProps.style]}
    />
  );
}

import type { ReactElement } from 'react';
import { containsIndicScript, Text, type TextProps } from './Text';

/** Letter spacing is omitted for Indic scripts, whose glyphs it disconnects. */
export function Overline({
  color = 'muted-foreground',
  ...textProps
}: Pick<TextProps, 'children' | 'color' | 'role'>): ReactElement {
  const spacingClass = containsIndicScript(textProps.children) ? '' : 'tracking-wider';
  return (
    <Text
      size="caption"
      weight="medium"
      color={color}
      className={`shrink uppercase ${spacingClass}`}
      {...textProps}
    />
  );
}

import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { LIGHT_COLORS } from '../theme/tokens';

/** Dark modules without a margin. The parent supplies a light background with padding. */
export function QrCode({ value, size }: { value: string; size: number }): ReactElement {
  const matrix = encode(value, { ecc: 'M', border: 0 });
  const squares = matrix.data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${matrix.size} ${matrix.size}`}>
      <Path d={squares.join('')} fill={LIGHT_COLORS.foreground} />
    </Svg>
  );
}

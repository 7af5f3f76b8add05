import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

export function Logo({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Rect width="120" height="120" rx="28" fill="#2563EB" />
      <Path d="M60 19l32 21v56a4 4 0 0 1-4 4H32a4 4 0 0 1-4-4V40z" fill="#FFFFFF" />
      <G fill="#2563EB">
        <Rect x="41" y="45" width="14" height="10" rx="2.5" />
        <Rect x="41" y="61" width="14" height="10" rx="2.5" />
        <Rect x="65" y="61" width="14" height="10" rx="2.5" />
        <Path d="M51 101V88a9 9 0 0 1 18 0v13z" />
      </G>
      <Rect x="65" y="45" width="14" height="10" rx="2.5" fill="#F5B942" />
    </Svg>
  );
}

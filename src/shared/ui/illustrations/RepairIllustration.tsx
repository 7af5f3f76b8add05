import type { ReactElement } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

export function RepairIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="46" ry="5" fill="#0F172A" opacity=".08" />
      <Path d="M46 64L38 38" stroke="#94A3B8" strokeWidth="10" />
      <Path d="M25 18a15 15 0 1 0 15-4l3 13-13 4z" fill="#94A3B8" />
      <Path d="M74 64l6-20" stroke="#64748B" strokeWidth="5" />
      <Path d="M81 42l6-20" stroke="#F5B942" strokeWidth="13" strokeLinecap="round" />
      <Rect x="16" y="58" width="88" height="49" rx="7" fill="#DC2626" />
      <Path d="M14 63a7 7 0 0 1 7-7h78a7 7 0 0 1 7 7v13H14z" fill="#B91C1C" />
      <Rect x="51" y="68" width="18" height="17" rx="4" fill="#FDE68A" />
    </Svg>
  );
}

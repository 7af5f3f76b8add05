import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

export function SweepingIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="46" ry="5" fill="#0F172A" opacity=".08" />
      <G transform="rotate(32 60 60)">
        <Rect x="54" y="-2" width="12" height="46" rx="6" fill="#2563EB" />
        <Path d="M52 46h16c4 18 14 38 17 62-16 6-34 6-50 0 3-24 13-44 17-62z" fill="#F5B942" />
        <Path
          d="M55 54l-10 55M58.5 54l-3.5 57M61.5 54l3.5 57M65 54l10 55"
          stroke="#C9821A"
          strokeWidth="2"
          strokeLinecap="round"
        />
        <Rect x="50" y="39" width="20" height="7" rx="3.5" fill="#DC2626" />
        <Rect x="48.5" y="48" width="23" height="5" rx="2.5" fill="#DC2626" />
      </G>
      <Path d="M70 107c4-10 10-14 17-14s13 4 17 14z" fill="#A8A29E" />
      <Path d="M88 86c1-9 8-13 17-12-1 9-8 14-17 12z" fill="#22C55E" />
      <Path d="M80 88c-7-2-9-8-7-15 7 2 10 8 7 15z" fill="#FB923C" />
      <Circle cx="109" cy="96" r="2.5" fill="#A8A29E" />
    </Svg>
  );
}

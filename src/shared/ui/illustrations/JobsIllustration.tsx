import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

export function JobsIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="48" ry="5" fill="#0F172A" opacity=".08" />
      <G transform="rotate(10 34 60)">
        <Rect x="29" y="6" width="10" height="44" rx="5" fill="#2563EB" />
        <Path d="M27 52h14c3 16 11 32 13 52-13 4-27 4-40 0 2-20 10-36 13-52z" fill="#F5B942" />
        <Path
          d="M30 60l-7 44M34 60v45M38 60l7 44"
          stroke="#C9821A"
          strokeWidth="2"
          strokeLinecap="round"
        />
        <Rect x="24.5" y="47" width="19" height="8" rx="4" fill="#DC2626" />
      </G>
      <Path d="M59 70h46l-5 32a6 6 0 0 1-6 5H70a6 6 0 0 1-6-5z" fill="#3B82F6" />
      <Rect x="56" y="64" width="52" height="9" rx="4" fill="#1D4ED8" />
      <Path
        d="M63 73c4 20 34 20 38 0"
        fill="none"
        stroke="#BFDBFE"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Circle cx="84" cy="33" r="21" fill="#16A34A" />
      <Path
        d="M74 33l7 8 13-15"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="5.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

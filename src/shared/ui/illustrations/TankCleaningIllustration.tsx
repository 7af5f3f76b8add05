import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

export function TankCleaningIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="58" cy="108" rx="46" ry="5" fill="#0F172A" opacity=".08" />
      <Path d="M18 52h78v49a6 6 0 0 1-6 6H24a6 6 0 0 1-6-6z" fill="#0EA5E9" />
      <Path d="M18 76h78M18 92h78" stroke="#0284C7" strokeWidth="4" strokeLinecap="round" />
      <G transform="rotate(30 66 44)">
        <Rect x="62" y="-2" width="8" height="42" rx="4" fill="#C9821A" />
        <Path
          d="M49 42v14M57.5 42v14M66 42v14M74.5 42v14M83 42v14"
          stroke="#F5B942"
          strokeWidth="6"
          strokeLinecap="round"
        />
        <Rect x="43" y="32" width="46" height="12" rx="5" fill="#DC2626" />
      </G>
      <Path
        d="M19 64a9 9 0 0 1 1-18 11 11 0 0 1 20 3 10 10 0 0 1 16 6 10 10 0 0 1 17 3 9 9 0 0 1 14-5 8 8 0 1 1 7 13 11 11 0 0 1-19 2 12 12 0 0 1-20 0 12 12 0 0 1-20-2 10 10 0 0 1-16-2z"
        fill="#FFFFFF"
        stroke="#BAE6FD"
        strokeWidth="2"
      />
      <G fill="#FFFFFF" stroke="#7DD3FC" strokeWidth="2">
        <Circle cx="24" cy="27" r="7" />
        <Circle cx="39" cy="13" r="4.5" />
        <Circle cx="103" cy="36" r="5.5" />
      </G>
      <Path d="M108 72l2.5 7 7 2.5-7 2.5-2.5 7-2.5-7-7-2.5 7-2.5z" fill="#F5B942" />
    </Svg>
  );
}

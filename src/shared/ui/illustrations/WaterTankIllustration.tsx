import type { ReactElement } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

export function WaterTankIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="58" cy="108" rx="48" ry="5" fill="#0F172A" opacity=".08" />
      <Rect x="10" y="97" width="80" height="10" rx="3" fill="#94A3B8" />
      <Path
        d="M82 62h13a9 9 0 0 1 9 9v6"
        fill="none"
        stroke="#94A3B8"
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Path d="M94 58v-6M88 51h12" stroke="#DC2626" strokeWidth="4" strokeLinecap="round" />
      <Rect x="37" y="11" width="26" height="11" rx="4" fill="#64748B" />
      <Path
        d="M16 40c0-12 14-21 34-21s34 9 34 21v51a6 6 0 0 1-6 6H22a6 6 0 0 1-6-6z"
        fill="#334155"
      />
      <Path
        d="M16 42h68M16 58h68M16 74h68M16 89h68"
        stroke="#475569"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path d="M50 42c9 12 15 19 15 27a15 15 0 0 1-30 0c0-8 6-15 15-27z" fill="#38BDF8" />
      <Path
        d="M42 69a8 8 0 0 0 7 8"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path d="M104 86c4 6 7 9 7 13a7 7 0 0 1-14 0c0-4 3-7 7-13z" fill="#38BDF8" />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export function MeterIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="40" ry="5" fill="#0F172A" opacity=".08" />
      <Rect x="2" y="57" width="116" height="18" rx="3" fill="#94A3B8" />
      <Rect x="10" y="52" width="11" height="28" rx="3" fill="#F5B942" />
      <Rect x="99" y="52" width="11" height="28" rx="3" fill="#F5B942" />
      <Circle cx="60" cy="60" r="43" fill="#2563EB" />
      <Circle cx="60" cy="60" r="34" fill="#FFFFFF" />
      <Rect x="35" y="41" width="50" height="19" rx="3" fill="#1E293B" />
      <Path d="M72 41h10a3 3 0 0 1 3 3v13a3 3 0 0 1-3 3H72z" fill="#DC2626" />
      <Path
        d="M39.5 46h5v9h-5zM51 46h5v4.5h-5V55h5M63 46v4.5h5M68 46v9M76 46h5l-3 9"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="1.8"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M60 65c5 7 8.5 10 8.5 15a8.5 8.5 0 0 1-17 0c0-5 3.5-8 8.5-15z" fill="#38BDF8" />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export function VisitorsIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="52" ry="5" fill="#0F172A" opacity=".08" />
      <Path d="M56 107V18a6 6 0 0 1 6-6h42a6 6 0 0 1 6 6v89z" fill="#92400E" />
      <Rect x="62" y="18" width="42" height="89" rx="2" fill="#D9903A" />
      <Rect x="69" y="26" width="28" height="28" rx="3" fill="#C27A26" />
      <Rect x="69" y="74" width="28" height="25" rx="3" fill="#C27A26" />
      <Circle cx="97" cy="64" r="3.5" fill="#FDE68A" />
      <Path
        d="M54 76l14-6 4-13"
        fill="none"
        stroke="#7C3AED"
        strokeWidth="11"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx="73.5" cy="50" r="6.5" fill="#B9774A" />
      <Path d="M11 107V88c0-14 10-23 25-23s25 9 25 23v19z" fill="#8B5CF6" />
      <Path d="M30 58h12v8l-6 7-6-7z" fill="#A3653B" />
      <Circle cx="36" cy="45" r="17" fill="#B9774A" />
      <Path
        d="M18.5 45C16 32 24 24 36 24s20 8 17.5 21c-3-3-5-6-6-9-7 3-15 3-22 1-2 3-4 6-7 8z"
        fill="#1E293B"
      />
      <Circle cx="30" cy="46" r="1.8" fill="#1E293B" />
      <Circle cx="42" cy="46" r="1.8" fill="#1E293B" />
      <Path
        d="M31 53c3 3 7 3 10 0"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="2.2"
        strokeLinecap="round"
      />
    </Svg>
  );
}

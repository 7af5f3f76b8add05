import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function GuestIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="46" ry="5" fill="#0F172A" opacity=".08" />
      <Path d="M63 56c-3-18 6-27 19-27s22 9 19 27l2 22H61z" fill="#1E293B" />
      <Path d="M57 107V92c0-13 10-21 25-21s25 8 25 21v15z" fill="#EC4899" />
      <Path d="M92 72l10 6-26 29H61z" fill="#F5B942" />
      <Path d="M76 63h12v9l-6 6-6-6z" fill="#A3653B" />
      <Circle cx="82" cy="52" r="15.5" fill="#C98A5B" />
      <Path d="M65 51c0-12 7-17 17-17s17 5 17 17c-8-1-14-5-17-10-3 5-9 9-17 10z" fill="#1E293B" />
      <Path d="M12 107V88c0-14 10-23 25-23s25 9 25 23v19z" fill="#2563EB" />
      <Path d="M31 57h12v9l-6 7-6-7z" fill="#A3653B" />
      <Circle cx="37" cy="43" r="17" fill="#B9774A" />
      <Path
        d="M19.5 43C17 30 25 22 37 22s20 8 17.5 21c-3-3-5-6-6-9-7 3-15 3-22 1-2 3-4 6-7 8z"
        fill="#1E293B"
      />
      <Path
        d="M31 44v.1M43 44v.1M76.5 53v.1M87.5 53v.1"
        stroke="#1E293B"
        strokeWidth="3.6"
        strokeLinecap="round"
      />
      <Path
        d="M32 51c3 3 7 3 10 0M77.5 59.5c3 2.5 6 2.5 9 0"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="2.2"
        strokeLinecap="round"
      />
    </Svg>
  );
}

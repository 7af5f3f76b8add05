import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export function HouseHelpIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="46" ry="5" fill="#0F172A" opacity=".08" />
      <Path d="M93 16v58" stroke="#2563EB" strokeWidth="6" strokeLinecap="round" />
      <Path d="M86 76h14l10 31H76z" fill="#F5B942" />
      <Path d="M89 84l-4 22M97 84l4 22" stroke="#C27A26" strokeWidth="2" />
      <Rect x="84" y="71" width="18" height="8" rx="3" fill="#DC2626" />
      <Path
        d="M62 78l15-3 13-15"
        fill="none"
        stroke="#15803D"
        strokeWidth="11"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx="92" cy="56" r="6.5" fill="#B9774A" />
      <Path d="M17 107V89c0-14 10-23 25-23s25 9 25 23v18z" fill="#22C55E" />
      <Path d="M31 80h22l4 27H27z" fill="#FDE68A" />
      <Path d="M36 59h12v8l-6 7-6-7z" fill="#A3653B" />
      <Circle cx="42" cy="22" r="8" fill="#1E293B" />
      <Circle cx="42" cy="46" r="17" fill="#B9774A" />
      <Path d="M24 46c-1-13 7-20 18-20s19 7 18 20c-8-2-15-6-18-11-3 5-10 9-18 11z" fill="#1E293B" />
      <Path d="M36 47v.1M48 47v.1" stroke="#1E293B" strokeWidth="3.6" strokeLinecap="round" />
      <Path
        d="M37 54c3 3 7 3 10 0"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="2.2"
        strokeLinecap="round"
      />
    </Svg>
  );
}

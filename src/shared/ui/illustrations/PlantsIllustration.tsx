import type { ReactElement } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

export function PlantsIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="44" cy="110" rx="32" ry="4" fill="#0F172A" opacity=".08" />
      <Path d="M40 80V46" stroke="#15803D" strokeWidth="4" strokeLinecap="round" />
      <Path d="M39 72C22 73 11 64 9 48c17-1 28 8 30 24z" fill="#22C55E" />
      <Path d="M41 72c15 1 25-6 27-19-15-1-25 6-27 19z" fill="#16A34A" />
      <Path d="M40 54C28 45 27 32 37 20c12 9 13 22 3 34z" fill="#4ADE80" />
      <Path d="M21 86h38l-4 20a5 5 0 0 1-5 4H30a5 5 0 0 1-5-4z" fill="#EA7A3C" />
      <Rect x="17" y="77" width="46" height="11" rx="4" fill="#C2571F" />
      <G transform="rotate(-28 92 26)">
        <Path d="M104 19c14-1 14 19 0 19" fill="none" stroke="#1D4ED8" strokeWidth="4.5" />
        <Path d="M82 34L65 18" stroke="#1D4ED8" strokeWidth="6" strokeLinecap="round" />
        <Path d="M59 21l10-10" stroke="#1D4ED8" strokeWidth="5" strokeLinecap="round" />
        <Rect x="79" y="13" width="28" height="31" rx="6" fill="#3B82F6" />
      </G>
      <Path
        d="M56 35l-3 4M58 43l-3 4M66 43l-2 4"
        stroke="#38BDF8"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
    </Svg>
  );
}

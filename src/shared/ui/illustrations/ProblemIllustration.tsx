import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export function ProblemIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="56" cy="108" rx="46" ry="5" fill="#0F172A" opacity=".08" />
      <Path d="M34 44l5-10a5 5 0 0 1 4-3h20a5 5 0 0 1 4 3l5 10z" fill="#475569" />
      <Rect x="8" y="42" width="90" height="63" rx="11" fill="#334155" />
      <Circle cx="53" cy="74" r="23" fill="#E2E8F0" />
      <Circle cx="53" cy="74" r="16" fill="#2563EB" />
      <Circle cx="47.5" cy="68.5" r="4.5" fill="#BFDBFE" />
      <Rect x="16" y="50" width="11" height="7" rx="3" fill="#F5B942" />
      <Path
        d="M92 12l21 37H71z"
        fill="#DC2626"
        stroke="#DC2626"
        strokeWidth="9"
        strokeLinejoin="round"
      />
      <Path d="M92 23v13" stroke="#FFFFFF" strokeWidth="5" strokeLinecap="round" />
      <Circle cx="92" cy="45" r="3" fill="#FFFFFF" />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

export function DustbinsIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="52" ry="5" fill="#0F172A" opacity=".08" />
      <Path d="M66 52h44l-4 49a6 6 0 0 1-6 6H76a6 6 0 0 1-6-6z" fill="#3B82F6" />
      <Path
        d="M81 44v-6h14v6"
        fill="none"
        stroke="#1D4ED8"
        strokeWidth="4"
        strokeLinejoin="round"
      />
      <Rect x="63" y="43" width="50" height="10" rx="4" fill="#1D4ED8" />
      <Path
        d="M79 65l1 29M88 65v29M97 65l-1 29"
        stroke="#BFDBFE"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Path d="M11 36h54l-5 65a6 6 0 0 1-6 6H22a6 6 0 0 1-6-6z" fill="#22C55E" />
      <Path
        d="M29 27v-8h18v8"
        fill="none"
        stroke="#15803D"
        strokeWidth="4.5"
        strokeLinejoin="round"
      />
      <Rect x="7" y="26" width="62" height="12" rx="5" fill="#15803D" />
      <Path
        d="M26 52l2 40M38 52v40M50 52l-2 40"
        stroke="#BBF7D0"
        strokeWidth="4"
        strokeLinecap="round"
      />
    </Svg>
  );
}

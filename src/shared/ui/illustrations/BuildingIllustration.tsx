import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

export function BuildingIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 190) / 320} viewBox="0 0 320 190">
      <Circle cx="262" cy="42" r="20" fill="#FDE68A" />
      <Path d="M28 52a9 9 0 0 1 4-17 13 13 0 0 1 25-1 9 9 0 0 1 3 18z" fill="#DBEAFE" />
      <Rect x="56" y="76" width="68" height="104" rx="4" fill="#BFDBFE" />
      <Rect x="52" y="72" width="72" height="7" rx="3" fill="#93C5FD" />
      <Rect x="66" y="90" width="16" height="16" rx="2.5" fill="#FFFFFF" />
      <Rect x="92" y="90" width="16" height="16" rx="2.5" fill="#FFFFFF" />
      <Rect x="66" y="118" width="16" height="16" rx="2.5" fill="#F5B942" />
      <Rect x="92" y="118" width="16" height="16" rx="2.5" fill="#FFFFFF" />
      <Rect x="66" y="146" width="16" height="16" rx="2.5" fill="#FFFFFF" />
      <Rect x="92" y="146" width="16" height="16" rx="2.5" fill="#FFFFFF" />
      <Rect x="200" y="92" width="66" height="88" rx="4" fill="#BFDBFE" />
      <Rect x="200" y="88" width="70" height="7" rx="3" fill="#93C5FD" />
      <Rect x="214" y="106" width="16" height="16" rx="2.5" fill="#FFFFFF" />
      <Rect x="239" y="106" width="16" height="16" rx="2.5" fill="#F5B942" />
      <Rect x="214" y="134" width="16" height="16" rx="2.5" fill="#FFFFFF" />
      <Rect x="239" y="134" width="16" height="16" rx="2.5" fill="#FFFFFF" />
      <Path d="M168 32V18c0-5 5-8 12-8s12 3 12 8v14z" fill="#334155" />
      <Path d="M168 20h24M168 26h24" stroke="#64748B" strokeWidth="1.5" />
      <Rect x="116" y="36" width="90" height="144" rx="4" fill="#2563EB" />
      <Rect x="111" y="31" width="100" height="8" rx="3" fill="#1E3A8A" />
      <Rect x="127" y="50" width="18" height="17" rx="2.5" fill="#DBEAFE" />
      <Rect x="152" y="50" width="18" height="17" rx="2.5" fill="#DBEAFE" />
      <Rect x="177" y="50" width="18" height="17" rx="2.5" fill="#F5B942" />
      <Rect x="127" y="81" width="18" height="17" rx="2.5" fill="#F5B942" />
      <Rect x="152" y="81" width="18" height="17" rx="2.5" fill="#DBEAFE" />
      <Rect x="177" y="81" width="18" height="17" rx="2.5" fill="#DBEAFE" />
      <Rect x="127" y="112" width="18" height="17" rx="2.5" fill="#DBEAFE" />
      <Rect x="152" y="112" width="18" height="17" rx="2.5" fill="#F5B942" />
      <Rect x="177" y="112" width="18" height="17" rx="2.5" fill="#DBEAFE" />
      <Path
        d="M123 71h76M123 102h76M123 133h76"
        stroke="#1D4ED8"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path d="M147 180v-21a14 14 0 0 1 28 0v21z" fill="#FFFFFF" />
      <Path d="M36 180v-30M288 180v-24" stroke="#92400E" strokeWidth="4" />
      <Circle cx="36" cy="138" r="20" fill="#22C55E" />
      <Circle cx="23" cy="150" r="12" fill="#16A34A" />
      <Circle cx="288" cy="147" r="16" fill="#22C55E" />
      <Rect x="6" y="178" width="308" height="6" rx="3" fill="#CBD5E1" />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function CabIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="46" ry="5" fill="#0F172A" opacity=".08" />
      <Path d="M18 38h68l13 30H18z" fill="#BAE6FD" />
      <Path d="M12 66h88c5 0 8 5 8 11v16H18a6 6 0 0 1-6-6z" fill="#F5B942" />
      <Path d="M12 66V40c0-10 6-16 16-16h48c8 0 12 6 14 16H30v26z" fill="#1E293B" />
      <Path d="M62 40v27M87 39l12 27" stroke="#1E293B" strokeWidth="5" />
      <Path d="M38 66h22v18H44a6 6 0 0 1-6-6z" fill="#C27A26" />
      <Circle cx="103" cy="75" r="4" fill="#FFFFFF" />
      <Circle cx="31" cy="95" r="9" fill="#E2E8F0" stroke="#1E293B" strokeWidth="7" />
      <Circle cx="91" cy="95" r="9" fill="#E2E8F0" stroke="#1E293B" strokeWidth="7" />
    </Svg>
  );
}

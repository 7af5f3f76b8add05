import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

export function DeliveryIllustration({ width }: { width: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width} viewBox="0 0 120 120">
      <Ellipse cx="60" cy="108" rx="46" ry="5" fill="#0F172A" opacity=".08" />
      <Path d="M18 36l42 18v53L18 88z" fill="#D9903A" />
      <Path d="M102 36L60 54v53l42-19z" fill="#C27A26" />
      <Path d="M60 17l42 19-42 18-42-18z" fill="#F5B942" />
      <Path d="M34 29l12-5.5 42 18.5v21l-12 5V47z" fill="#FDE68A" />
      <Path d="M26 66l22 10v15L26 81z" fill="#FFFFFF" />
      <Path d="M31 74l12 5.5M31 79l7 3" stroke="#1E293B" strokeWidth="2" strokeLinecap="round" />
    </Svg>
  );
}

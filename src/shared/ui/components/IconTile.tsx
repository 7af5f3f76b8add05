import type { ReactElement } from 'react';
import { TONES, type Tone } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { ToneSurface } from './ToneSurface';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isLarge }: IconTileProps): ReactElement {
  const sizeClass = isLarge ? 'h-[52px] w-[52px] rounded-2xl' : 'h-10 w-10 rounded-xl';
  return (
    <ToneSurface tone={tone} className={`items-center justify-center ${sizeClass}`}>
      <Icon source={icon} size={isLarge ? 26 : 20} color={TONES[tone].content} />
    </ToneSurface>
  );
}

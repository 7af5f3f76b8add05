import type { ReactElement } from 'react';
import { TONES, type Tone } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { ToneSurface } from './ToneSurface';

export interface StatusChipProps {
  tone: Tone;
  icon: IconSource;
  label: string;
}

export function StatusChip({ tone, icon, label }: StatusChipProps): ReactElement {
  const color = TONES[tone].content;
  return (
    <ToneSurface
      tone={tone}
      className="max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5"
    >
      <Icon source={icon} size={13} color={color} />
      <Text size="caption" weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </ToneSurface>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { ToneSurface } from './ToneSurface';
import { WrappingRow } from './WrappingRow';

const MIN_MESSAGE_WIDTH = 150;

interface NoticeProps {
  tone?: Tone;
  icon: IconSource;
  title?: string;
  message: string;
  action?: ReactNode;
}

export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const color = TONES[tone].content;
  return (
    <ToneSurface tone={tone} className="flex-row items-center gap-3 rounded-xl px-3.5">
      <Icon source={icon} size={18} color={color} />
      <WrappingRow
        className="flex-1 py-2.5"
        minTextWidth={MIN_MESSAGE_WIDTH}
        trailing={action && <View className="-my-1.5">{action}</View>}
      >
        <View accessible role="alert" aria-live="polite" className="gap-0.5">
          {title ? (
            <Text weight="bold" color={color}>
              {title}
            </Text>
          ) : null}
          <Text color={color}>{message}</Text>
        </View>
      </WrappingRow>
    </ToneSurface>
  );
}

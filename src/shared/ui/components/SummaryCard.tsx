import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { Card } from './Card';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface SummaryCardProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  subtitle: string;
  status?: ReactNode;
  children?: ReactNode;
}

/** The first card of a detail screen. Its children are usually `DetailRow`s. */
export function SummaryCard({
  icon,
  tone,
  title,
  subtitle,
  status,
  children,
}: SummaryCardProps): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile isLarge icon={icon} tone={tone} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text size="title" weight="bold" className="shrink">
              {title}
            </Text>
            {status}
          </View>
          <Text color="muted-foreground">{subtitle}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

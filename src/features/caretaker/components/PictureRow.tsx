import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui/components/Text';
import type { Illustration } from './illustrations';

export interface PictureRowProps {
  illustration: Illustration;
  title: string;
  subtitle: string;
}

export function PictureRow({
  illustration: Picture,
  title,
  subtitle,
}: PictureRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 p-3">
      <View className="rounded-2xl bg-thumbnail p-1">
        <Picture width={52} />
      </View>
      <View className="flex-1">
        <Text size="heading" weight="bold" numberOfLines={2}>
          {title}
        </Text>
        <Text size="large" color="muted-foreground">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

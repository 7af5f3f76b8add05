import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui/components/Text';
import type { Illustration } from './illustrations';

export interface PictureMessageProps {
  illustration: Illustration;
  title: string;
  message: string;
}

/** The empty state of caretaker mode. */
export function PictureMessage({
  illustration: Picture,
  title,
  message,
}: PictureMessageProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 py-6">
      <Picture width={140} />
      <Text role="heading" size="tile" weight="bold" className="mt-2 text-center">
        {title}
      </Text>
      <Text size="large" color="muted-foreground" className="text-center">
        {message}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconSource } from '../../../shared/ui/components/Icon';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { Text } from '../../../shared/ui/components/Text';

interface ExplanationRowProps {
  icon: IconSource;
  title: string;
  text: string;
}

/** Unlike `ListRow`, never truncates its text. */
export function ExplanationRow({ icon, title, text }: ExplanationRowProps): ReactElement {
  return (
    <View className="flex-row gap-3 p-4">
      <IconTile icon={icon} tone="accent" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" size="row" weight="medium">
          {title}
        </Text>
        <Text color="muted-foreground">{text}</Text>
      </View>
    </View>
  );
}

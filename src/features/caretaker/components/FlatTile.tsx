import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';

interface FlatTileProps {
  label: string;
  reading: number | undefined;
  onPress: () => void;
}

export function FlatTile({ label, reading, onPress }: FlatTileProps): ReactElement {
  const isRead = reading !== undefined;
  const colorClass = isRead ? 'border-success bg-done' : 'border-border bg-card';

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`min-h-[72px] grow items-center justify-center rounded-2xl border-2 p-1 active:opacity-70 ${colorClass}`}
    >
      <Text
        size="tile"
        weight="bold"
        color={isRead ? 'done-foreground' : 'foreground'}
        className="text-center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
      {isRead && (
        <View className="max-w-full flex-row items-center gap-1">
          <Icon source={Check} size={16} strokeWidth={3} color="done-foreground" />
          <Text
            size="large"
            color="done-foreground"
            className="shrink"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {reading}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

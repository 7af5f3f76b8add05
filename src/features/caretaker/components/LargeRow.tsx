import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconSource } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';

interface LargeRowProps {
  icon: IconSource;
  label: string;
  count?: number;
  onPress: () => void;
}

export function LargeRow({ icon, label, count, onPress }: LargeRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-border bg-card px-4 py-2 active:opacity-60"
    >
      <Icon source={icon} size={26} color="primary" />
      <Text size="large" weight="medium" className="flex-1">
        {label}
      </Text>
      {count !== undefined && (
        <Text size="heading" weight="bold">
          {count}
        </Text>
      )}
      <Icon source={ChevronRight} size={24} color="muted-foreground" />
    </Pressable>
  );
}

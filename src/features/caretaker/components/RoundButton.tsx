import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconSource } from '../../../shared/ui/components/Icon';

interface RoundButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
}

export function RoundButton({ icon, label, onPress }: RoundButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-14 w-14 items-center justify-center rounded-full border border-border bg-card active:opacity-60"
    >
      <Icon source={icon} size={26} />
    </Pressable>
  );
}

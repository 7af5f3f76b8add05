import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useThemeColors } from '../theme/useThemeColors';
import { Icon } from './Icon';

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 right-5 h-[60px] w-[60px] items-center justify-center rounded-full bg-primary active:opacity-80"
      style={{ boxShadow: `0 6px 16px ${colors.banner}59` }}
    >
      <Icon source={Plus} size={28} color="primary-foreground" />
    </Pressable>
  );
}

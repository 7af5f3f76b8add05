import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface PillButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconSource;
  trailingIcon?: IconSource;
  onPress: () => void;
}

export function PillButton({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  onPress,
}: PillButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="min-h-[38px] flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3.5">
        {icon && <Icon source={icon} size={16} />}
        <Text weight="medium">{label}</Text>
        {trailingIcon && <Icon source={trailingIcon} size={16} />}
      </View>
    </Pressable>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { TouchTarget } from './TouchTarget';

interface PillButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconSource;
  trailingIcon?: IconSource;
  /** For a button in a header, whose text the platforms scale less. */
  maxFontScale?: number;
  onPress: () => void;
}

export function PillButton({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  maxFontScale,
  onPress,
}: PillButtonProps): ReactElement {
  return (
    <TouchTarget
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="max-w-full justify-center"
    >
      <View className="min-h-[38px] flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3.5 py-1">
        {icon && <Icon source={icon} size={16} />}
        <Text weight="medium" className="shrink" maxFontSizeMultiplier={maxFontScale}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} size={16} />}
      </View>
    </TouchTarget>
  );
}

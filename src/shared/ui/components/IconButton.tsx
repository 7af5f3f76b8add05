import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconSource } from './Icon';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  hasOutline?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  hasOutline,
  isDisabled,
}: IconButtonProps): ReactElement {
  const outlineClass = hasOutline ? 'border border-border bg-card' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${outlineClass}`}
    >
      <Icon
        source={icon}
        size={hasOutline ? 20 : 24}
        color={isDisabled ? 'border' : 'foreground'}
      />
    </Pressable>
  );
}

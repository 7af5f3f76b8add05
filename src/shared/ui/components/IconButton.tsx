import type { ReactElement } from 'react';
import { Icon, type IconSource } from './Icon';
import { TouchTarget } from './TouchTarget';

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
    <TouchTarget
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`items-center justify-center rounded-full ${outlineClass}`}
    >
      <Icon
        source={icon}
        size={hasOutline ? 20 : 24}
        color={isDisabled ? 'border' : 'foreground'}
      />
    </TouchTarget>
  );
}

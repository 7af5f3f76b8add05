import type { ReactElement } from 'react';
import type { ColorToken } from '../theme/tokens';
import { Text } from './Text';
import { TouchTarget } from './TouchTarget';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  color = 'primary',
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <TouchTarget
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className="max-w-full items-center justify-center"
    >
      <Text weight="medium" color={isDisabled ? 'muted-foreground' : color} className="text-center">
        {label}
      </Text>
    </TouchTarget>
  );
}

import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorToken } from '../theme/tokens';
import { Text } from './Text';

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
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <Text weight="medium" color={isDisabled ? 'muted-foreground' : color}>
        {label}
      </Text>
    </Pressable>
  );
}

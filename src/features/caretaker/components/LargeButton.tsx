import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconSource } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';

const VARIANTS = {
  confirm: { className: 'border-success bg-success', color: 'primary-foreground' },
  plain: { className: 'border-border bg-card', color: 'foreground' },
  destructive: { className: 'border-destructive bg-card', color: 'destructive' },
  disabled: { className: 'border-muted bg-muted', color: 'muted-foreground' },
} as const;

export interface LargeButtonProps {
  label: string;
  icon: IconSource;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  isDisabled?: boolean;
  onPress: () => void;
}

export function LargeButton({
  label,
  icon,
  variant = 'confirm',
  isDisabled,
  onPress,
}: LargeButtonProps): ReactElement {
  const { className, color } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-16 flex-row items-center justify-center gap-2.5 rounded-2xl border px-4 py-2 active:opacity-80 ${className}`}
    >
      <Icon source={icon} size={26} strokeWidth={2.5} color={color} />
      <Text
        size={variant === 'confirm' ? 'tile' : 'heading'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

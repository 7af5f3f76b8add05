import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '../theme/useThemeColors';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { TouchTarget } from './TouchTarget';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'primary-foreground' },
  secondary: { className: 'border-border bg-card', color: 'foreground' },
  destructive: { className: 'border-destructive bg-destructive', color: 'primary-foreground' },
  destructiveOutline: { className: 'border-border bg-card', color: 'destructive' },
  banner: { className: 'border-banner-foreground bg-banner-foreground', color: 'banner' },
  bannerOutline: { className: 'border-banner-foreground bg-banner', color: 'banner-foreground' },
} as const;

const DISABLED_VARIANT = { className: 'border-muted bg-muted', color: 'muted-foreground' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { className, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <TouchTarget
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      minHeight={52}
      className={`flex-row items-center justify-center gap-2 rounded-xl border px-5 py-2 ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon source={icon} color={color} />}
      <Text size="row" weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </TouchTarget>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../theme/tokens';
import { useThemeColors } from '../theme/useThemeColors';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

export function Icon({
  source: Source,
  size = 20,
  color = 'foreground',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { TONES, type Tone } from '../theme/tokens';
import { useThemeColors } from '../theme/useThemeColors';

export function ToneSurface({ tone, ...viewProps }: ViewProps & { tone: Tone }): ReactElement {
  const colors = useThemeColors();
  return <View {...viewProps} style={{ backgroundColor: colors[TONES[tone].surface] }} />;
}

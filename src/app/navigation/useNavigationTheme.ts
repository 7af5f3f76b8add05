import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useThemeColors } from '../../shared/ui/theme/useThemeColors';

export function useNavigationTheme(): Theme {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = useThemeColors();

  return useMemo(() => {
    const { primary, background, card, border, foreground, destructive } = colors;
    return {
      ...baseTheme,
      colors: { primary, background, card, border, text: foreground, notification: destructive },
    };
  }, [baseTheme, colors]);
}

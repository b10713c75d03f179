import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useUnistyles } from 'react-native-unistyles';

export function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useUnistyles().theme;
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.foreground,
        background: colors.canvas,
        card: colors.card,
        text: colors.foreground,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [colorScheme, colors],
  );
}

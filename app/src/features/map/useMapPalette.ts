import { useMemo } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import type { MapPalette } from '../../../map-page/messages';

export function useMapPalette(): MapPalette {
  const { colorScheme, colors, categoryColors } = useUnistyles().theme;
  return useMemo(
    () => ({
      isDark: colorScheme === 'dark',
      land: colors.mapLand,
      park: colors.mapPark,
      water: colors.mapWater,
      road: colors.mapRoad,
      card: colors.card,
      foreground: colors.foreground,
      secondaryForeground: colors.secondary,
      categories: categoryColors,
    }),
    [colorScheme, colors, categoryColors],
  );
}

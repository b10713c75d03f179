import { StyleSheet } from 'react-native-unistyles';
import {
  CATEGORY_COLORS,
  DARK_CATEGORY_TEXT_COLORS,
  DARK_COLORS,
  LIGHT_CATEGORY_TEXT_COLORS,
  LIGHT_COLORS,
  MIN_TOUCH_TARGET,
  RADII,
  SPACING,
} from './tokens';

const lightTheme = {
  colorScheme: 'light' as 'light' | 'dark',
  colors: LIGHT_COLORS,
  categoryColors: CATEGORY_COLORS,
  categoryTextColors: LIGHT_CATEGORY_TEXT_COLORS,
  spacing: SPACING,
  radii: RADII,
  touchTarget: MIN_TOUCH_TARGET,
  /** The `boxShadow` of a control that floats above the map or a list. */
  floatingShadow: '0 4px 16px rgba(20, 20, 18, 0.14)',
};
type AppTheme = typeof lightTheme;

const darkTheme: AppTheme = {
  ...lightTheme,
  colorScheme: 'dark',
  colors: DARK_COLORS,
  categoryTextColors: DARK_CATEGORY_TEXT_COLORS,
};

declare module 'react-native-unistyles' {
  interface UnistylesThemes {
    light: AppTheme;
    dark: AppTheme;
  }
}

StyleSheet.configure({ themes: { light: lightTheme, dark: darkTheme }, settings: { adaptiveThemes: true } });

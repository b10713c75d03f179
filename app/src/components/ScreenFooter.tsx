import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** The bar of main actions above the home indicator. */
export function ScreenFooter({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.footer, style]} />;
}

const styles = StyleSheet.create(({ colors, spacing }, runtime) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: runtime.insets.bottom + spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));

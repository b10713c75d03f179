import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** Holds the control above a list. */
export function ListToolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create(({ spacing }) => ({
  separator: { height: spacing.md },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));

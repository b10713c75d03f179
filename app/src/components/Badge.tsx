import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** A count on a control, whose own label must include it. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="captionStrong" tone="inverse" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: theme.spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.foreground,
  },
}));

import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so `children` must hold no other control. */
  onPress?(): void;
  'aria-label'?: string;
  isPadded?: boolean;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card(props: CardProps): ReactElement {
  const { children, onPress, isPadded = true, isFloating, style } = props;
  const cardStyle = [styles.card, isPadded && styles.padded, isFloating && styles.floating, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={props['aria-label']} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  },
  padded: { padding: theme.spacing.lg, gap: theme.spacing.sm },
  floating: { boxShadow: theme.floatingShadow },
}));

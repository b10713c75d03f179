import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useScrollOffset,
  type AnimatedRef,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { BackButton } from '../../../components/BackButton';
import { Text } from '../../../components/Text';

/** The scroll offsets between which the bar becomes opaque. */
const FADE_OFFSETS = [40, 100];
const BACKDROP_STYLE = { position: 'absolute', inset: 0, pointerEvents: 'none' } as const;

interface EditorTopBarProps {
  title: string;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  children: ReactNode;
}

/** Floats on the cover, and takes over the title as the cover scrolls away. */
export function EditorTopBar({ title, scrollRef, children }: EditorTopBarProps): ReactElement {
  const scrollOffset = useScrollOffset(scrollRef);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  return (
    <View style={styles.bar}>
      <Animated.View aria-hidden style={[BACKDROP_STYLE, fadeStyle]}>
        <View style={styles.backdrop}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5} isCentered>
            {title}
          </Text>
        </View>
      </Animated.View>
      <BackButton />
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing, touchTarget }, runtime) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: runtime.insets.top + spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingTop: runtime.insets.top,
    paddingHorizontal: touchTarget + spacing.xl,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.canvas,
  },
}));

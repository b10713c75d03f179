import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/tokens';
import { BackButton } from './BackButton';
import { ScreenFooter } from './ScreenFooter';
import { MAX_TITLE_FONT_SCALE } from './ScreenHeader';
import { Text } from './Text';

const COVER_HEIGHT = 260;
const BAR_HEIGHT = MIN_TOUCH_TARGET + 2 * SPACING.sm;
const COLLAPSE_OFFSET = COVER_HEIGHT - BAR_HEIGHT - RADII.sheet;
const FLUSH_COLLAPSE_OFFSET = 90;

interface HeroScreenProps {
  /** Shown in the bar once the cover has scrolled away. */
  title?: string;
  /** Fills the area behind the status bar. */
  cover?: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  /** The cover sets its own height, and `children` their own padding. */
  isFlush?: boolean;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  children: ReactNode;
}

/** A scrolling screen under a full-width picture, with Back and `actions` fixed above it. */
export function HeroScreen(props: HeroScreenProps): ReactElement {
  const { title, cover, actions, footer, isFlush, scrollRef, children } = props;
  const collapseOffset = isFlush ? FLUSH_COLLAPSE_OFFSET : COLLAPSE_OFFSET;
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <View style={styles.screen}>
      {/* Scenes are light in both themes. */}
      {isFocused && cover && !isCollapsed ? <StatusBar style="dark" /> : null}
      <View style={[styles.bar, isCollapsed && styles.collapsedBar]}>
        <BackButton />
        <Text
          aria-hidden
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {isCollapsed ? title : ''}
        </Text>
        {actions}
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
      >
        <View style={!isFlush && styles.cover}>{cover}</View>
        <View style={!isFlush && styles.content}>{children}</View>
      </Animated.ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }, runtime) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    height: runtime.insets.top + BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: runtime.insets.top,
    paddingHorizontal: spacing.lg,
  },
  collapsedBar: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.canvas },
  title: { flex: 1, marginStart: spacing.xs },
  cover: { height: runtime.insets.top + COVER_HEIGHT, backgroundColor: colors.fill },
  content: {
    gap: spacing.xl,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
}));

import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { SPACING } from '../theme/tokens';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

// Unistyles does not process the styles of third-party components.
const FILL_STYLE = { flex: 1 };
const GROW_STYLE = { flexGrow: 1 };

interface ScreenBodyProps {
  children: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
}

interface ScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  /** When false, `children` fill the screen without padding, for a list that scrolls by itself. */
  isScrollable?: boolean;
}

function ScrollableBody({ children, footer }: ScreenBodyProps): ReactElement {
  const { rt: runtime } = useUnistyles();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        style={FILL_STYLE}
        contentContainerStyle={GROW_STYLE}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: runtime.insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

export function Screen(props: ScreenProps): ReactElement {
  const { children, footer, isScrollable = true, ...headerProps } = props;
  // The keyboard covers the home indicator, whose inset the footer already has.
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      enabled={!isScrollable}
      style={FILL_STYLE}
    >
      <View style={styles.screen}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollableBody footer={footer}>{children}</ScrollableBody>
        ) : (
          <>
            <View style={[styles.fixedContent, !footer && !headerProps.isTab && styles.bottomInset]}>
              {children}
            </View>
            {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create(({ colors, spacing }, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: colors.canvas },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: runtime.insets.bottom + spacing.xl,
  },
  fixedContent: { flex: 1 },
  bottomInset: { paddingBottom: runtime.insets.bottom },
}));

import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { ANIMATION_DURATION_MS, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { MAX_TITLE_FONT_SCALE } from './ScreenHeader';
import { useSheetModality } from './SheetProvider';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

/** Greater than a scroll view's own threshold, so that long content scrolls before the sheet drags. */
const DRAG_THRESHOLD = 20;

/** A longer title takes the smaller type size. */
const MAX_LARGE_TITLE_LENGTH = 30;

interface SheetProps {
  isOpen: boolean;
  /** The user closed the sheet. It must set `isOpen` to false. */
  onClose(): void;
  title: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  /** Rendered in a portal, outside the screen's own React contexts. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

function SheetContent({ title, headerAction, footer, children, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.xl;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // iOS does not scroll to the focused field when the keyboard shrinks the scroll view.
  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (keyboardHeight === 0 || contentRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y + height + SPACING.xxl - layout.height) }),
    );
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.sheet(maxHeight, Math.max(insets.bottom, keyboardHeight))}
    >
      <View style={styles.handle} />
      <View style={styles.header}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {headerAction}
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedField}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

/** Presents on mount. On unmount the library slides the last rendered content away. */
function PresentedSheet(props: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  useSheetModality();
  useAndroidBack(props.onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // The ref is null when the owner closed the sheet, and may have opened another since.
    if (modalRef.current) props.onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
      enableOverDrag={false}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      // By default the whole sheet is one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetView>
        <SheetContent {...props} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

/** A modal bottom sheet, as tall as its content, that scrolls and stays above the keyboard. */
export function Sheet(props: SheetProps): ReactNode {
  return props.isOpen ? <PresentedSheet {...props} /> : null;
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  sheet: (maxHeight: number, paddingBottom: number) => ({
    maxHeight,
    paddingBottom,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  }),
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));

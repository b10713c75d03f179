import {
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from './Chip';

interface ScrollingChipsProps {
  label: string;
  role: 'tablist' | 'radiogroup';
  chips: Omit<ComponentProps<typeof Chip>, 'role'>[];
  /** A control that scrolls before the chips, and is not one of the choices. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A single choice on one line as wide as the screen, which scrolls the selected chip to its centre. */
export function ScrollingChips({ label, role, chips, leading, style }: ScrollingChipsProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRef = useRef<View>(null);
  const selectedIndex = chips.findIndex(({ isSelected }) => isSelected);

  function scrollToSelection(animated: boolean): void {
    if (contentRef.current === null) return;
    selectedRef.current?.measureLayout(contentRef.current, (x, _y, width) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, x - (windowWidth - width) / 2), animated }),
    );
  }

  const handleSelectionChange = useEffectEvent(() => scrollToSelection(true));
  useEffect(() => handleSelectionChange(), [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.line, style]}
    >
      <View ref={contentRef} onLayout={() => scrollToSelection(false)} style={[styles.row, styles.content]}>
        {leading}
        <View role={role} aria-label={label} style={styles.row}>
          {chips.map((chipProps, index) => (
            <View key={index} ref={index === selectedIndex ? selectedRef : undefined}>
              <Chip {...chipProps} role={role === 'tablist' ? 'tab' : 'radio'} />
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  line: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm },
  content: { paddingHorizontal: spacing.lg },
}));

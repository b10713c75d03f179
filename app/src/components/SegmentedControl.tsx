import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { playHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value> {
  /** Read by screen readers only. */
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
  getLabel(value: Value): string;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, getLabel } = props;
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option);
            }}
            style={styles.target(isLargeText)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                tone={isSelected ? 'foreground' : 'secondary'}
                maxFontSizeMultiplier={1.5}
                isCentered
              >
                {getLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii, touchTarget }) => ({
  track: { flexDirection: 'row', borderRadius: radii.sheet, backgroundColor: colors.fill },
  // With large text a longer label takes a wider segment.
  target: (isLargeText: boolean) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    minHeight: touchTarget,
    padding: 3,
  }),
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.fill,
  },
  selected: { borderColor: colors.border, backgroundColor: colors.card },
}));

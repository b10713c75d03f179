import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { playHaptic } from './haptics';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** By default a checkbox when `isSelected` is given, otherwise a button. */
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  'aria-label'?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, icon, isSelected, isDisabled } = props;
  const role = props.role ?? (isSelected === undefined ? 'button' : 'checkbox');
  const tone = isSelected ? 'inverse' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <InlineIcon icon={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii, touchTarget }) => ({
  target: { minHeight: touchTarget, maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.foreground, backgroundColor: colors.foreground },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, fontWeight: '500' },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from './Chip';
import type { IconComponent } from './Icon';
import { Text } from './Text';

interface RadioChipsProps<Value extends string> {
  label: string;
  options: readonly Value[];
  /** Undefined until one is chosen. */
  value: Value | undefined;
  onChange(value: Value): void;
  getLabel(value: Value): string;
  icons?: Record<NoInfer<Value>, IconComponent>;
}

/** A labelled single choice. */
export function RadioChips<Value extends string>(props: RadioChipsProps<Value>): ReactElement {
  const { label, options, value, onChange, getLabel, icons } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="labelStrong">{label}</Text>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getLabel(option)}
            icon={icons?.[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));

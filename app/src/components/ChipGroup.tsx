import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from './Chip';
import type { IconComponent } from './Icon';
import { Text } from './Text';

interface ChipGroupProps<Value extends string> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Value[];
  selectedValues: readonly Value[];
  /** Receives the selection in the order of `options`. */
  onChange(values: Value[]): void;
  getLabel(value: Value): string;
  icons?: Record<NoInfer<Value>, IconComponent>;
}

/** A labelled multiple choice. */
export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactElement {
  const { label, isLabelHidden, options, selectedValues, onChange, getLabel, icons } = props;

  function toggleValue(value: Value): void {
    onChange(options.filter((option) => selectedValues.includes(option) !== (option === value)));
  }

  return (
    <View role="group" aria-label={label} style={styles.group}>
      {!isLabelHidden && <Text variant="labelStrong">{label}</Text>}
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            label={getLabel(option)}
            icon={icons?.[option]}
            isSelected={selectedValues.includes(option)}
            onPress={() => toggleValue(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: theme.spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { IconComponent } from '../../../components/Icon';
import { InlineIcon } from '../../../components/InlineIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';

interface PickerFieldProps {
  label: string;
  icon: IconComponent;
  value: string | null;
  placeholder: string;
  isInvalid?: boolean;
  /** For a picker that opens in place. */
  isExpanded?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field, and opens a picker. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { label, icon, value, placeholder, isInvalid, isExpanded, onPress, style } = props;
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="labelStrong">
        {label}
      </Text>
      <Touchable
        aria-label={t('trips.form.fieldLabel', { label, value: value ?? placeholder })}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        style={[styles.frame, isExpanded && styles.expanded, isInvalid && styles.invalid]}
      >
        <InlineIcon icon={icon} size={18} tone="secondary" />
        <Text tone={value === null ? 'secondary' : 'foreground'} style={styles.value}>
          {value ?? placeholder}
        </Text>
      </Touchable>
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text role="alert" variant="label" tone="danger">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  field: { gap: 6 },
  frame: {
    minHeight: 50,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  expanded: { borderColor: colors.foreground },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, minWidth: 0 },
}));

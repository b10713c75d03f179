import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger';

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  primary: 'inverse',
  secondary: 'foreground',
  quiet: 'foreground',
  danger: 'inverse',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  /** `quiet` is an underlined text link. */
  variant?: ButtonVariant;
  /** Decorative, so omitted with large text. */
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Fully rounded and compact. */
  isPill?: boolean;
  isFloating?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isLoading, isDisabled, isPill, isFloating } = props;
  const isLargeText = useIsLargeText();
  const isQuiet = variant === 'quiet';
  const tone = isDisabled ? 'secondary' : LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isPill && styles.pill,
        isFloating && styles.floating,
        isDisabled && !isQuiet && styles.disabled,
        props.style,
      ]}
    >
      {isLoading && <Spinner tone={tone} />}
      {!isLoading && !isLargeText && icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text
        variant={isPill || isQuiet ? 'labelStrong' : 'bodyStrong'}
        tone={tone}
        isCentered
        style={[styles.label, isQuiet && styles.underlined]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii, touchTarget, floatingShadow }) => ({
  button: {
    minHeight: 50,
    minWidth: touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.foreground },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  quiet: { minHeight: touchTarget, paddingHorizontal: 0 },
  danger: { backgroundColor: colors.danger },
  pill: { minHeight: touchTarget, borderRadius: radii.full },
  floating: { boxShadow: floatingShadow },
  disabled: { backgroundColor: colors.fill, borderColor: colors.fill },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
}));

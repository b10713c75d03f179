import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { formatNumber } from '../format/numbers';
import { TYPOGRAPHY } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it does not cut off pasted text. */
  characterLimit?: number;
  isPassword?: boolean;
  icon?: IconComponent;
  trailing?: ReactNode;
}

function FieldFooter({ hint, error, characterLimit, value = '' }: TextFieldProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (!hint && !error && characterLimit === undefined) return null;
  return (
    <View style={isLargeText ? styles.stackedFooter : styles.footer}>
      <Text
        role={error ? 'alert' : undefined}
        variant="label"
        tone={error ? 'danger' : 'secondary'}
        style={!isLargeText && styles.message}
      >
        {error || hint}
      </Text>
      {characterLimit !== undefined && (
        <Text
          variant="label"
          tone={value.length > characterLimit ? 'danger' : 'secondary'}
          style={styles.counter}
        >
          {`${formatNumber(value.length)}/${formatNumber(characterLimit)}`}
        </Text>
      )}
    </View>
  );
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, hint, error, characterLimit, isPassword, icon, trailing, ...inputProps } =
    props;
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="labelStrong">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && !isLargeText && <Icon icon={icon} tone="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={theme.colors.secondary}
          keyboardAppearance={theme.colorScheme}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline(isLargeText)]}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <FieldFooter {...props} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    paddingEnd: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.foreground },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.md,
    paddingStart: 0,
    paddingEnd: spacing.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.foreground,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: (isLargeText: boolean) => ({
    minHeight: isLargeText ? 200 : 120,
    maxHeight: 240,
    textAlignVertical: 'top',
  }),
  footer: { flexDirection: 'row', gap: spacing.md },
  stackedFooter: { flexDirection: 'column-reverse' },
  counter: { textAlign: 'right' },
  message: { flex: 1 },
}));

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, Ref } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { formatNumber } from '../format/numbers';
import { TYPOGRAPHY } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const COUNTER_THRESHOLD_RATIO = 0.9;
/** At a font scale of 2 this is three whole lines. */
const MAX_FIELD_HEIGHT = 154;

interface MessageInputBarProps {
  /** The field's accessible name and placeholder. */
  label: string;
  sendLabel: string;
  value: string;
  onChangeText(value: string): void;
  onSend(): void;
  /** Longer text is kept, but cannot be sent. */
  characterLimit: number;
  isSending?: boolean;
  /** Replaces the field, and tells why the user cannot write. */
  disabledNotice?: string | null;
  ref?: Ref<TextInput>;
}

/** A growing text field with a send button. Pass it as the `footer` of `Screen`, which keeps it above the keyboard. */
export function MessageInputBar(props: MessageInputBarProps): ReactElement {
  const { label, sendLabel, value, onChangeText, onSend, characterLimit, isSending, disabledNotice, ref } =
    props;
  const { theme } = useUnistyles();

  if (disabledNotice) {
    return (
      <View role="status" aria-live="polite" style={styles.notice}>
        <Icon icon={Lock} size={18} tone="secondary" />
        <Text variant="label" tone="secondary" style={styles.noticeText}>
          {disabledNotice}
        </Text>
      </View>
    );
  }

  const characterCount = value.trim().length;
  const isTooLong = characterCount > characterLimit;
  return (
    <View style={styles.bar}>
      {characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO && (
        <Text variant="caption" tone={isTooLong ? 'danger' : 'secondary'} style={styles.counter}>
          {`${formatNumber(characterCount)}/${formatNumber(characterLimit)}`}
        </Text>
      )}
      <View style={styles.controls}>
        <View style={styles.field}>
          {/* An invisible copy of the text sizes the field, so that it also shrinks when `value` is cleared. */}
          <Text aria-hidden style={[styles.text, styles.sizer]}>{`${value} `}</Text>
          <TextInput
            ref={ref}
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={theme.colors.secondary}
            keyboardAppearance={theme.colorScheme}
            value={value}
            onChangeText={onChangeText}
            style={[styles.text, styles.input]}
          />
        </View>
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={sendLabel}
          onPress={onSend}
          isLoading={isSending}
          isDisabled={characterCount === 0 || isTooLong}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing, touchTarget }) => ({
  bar: { gap: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  counter: { alignSelf: 'flex-end' },
  field: {
    flex: 1,
    minHeight: touchTarget,
    maxHeight: MAX_FIELD_HEIGHT,
    overflow: 'hidden',
    borderRadius: touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  text: { ...TYPOGRAPHY.body, paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: 10 },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.foreground,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  notice: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  noticeText: { flexShrink: 1 },
}));

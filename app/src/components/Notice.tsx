import { SECOND_MS } from '@kinroam/domain/time';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { ANIMATION_DURATION_MS } from '../theme/tokens';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const SHORT_DURATION_MS = 3 * SECOND_MS;
const LONG_DURATION_MS = 7 * SECOND_MS;
const NOTICE_ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

interface Notice {
  message: string;
  type?: keyof typeof NOTICE_ICONS;
  action?: { label: string; onPress(): void };
}

declare module 'react-native-flash-message' {
  interface MessageOptions {
    notice?: Notice;
  }
  interface Message {
    notice?: Notice;
  }
}

export function showNotice(notice: Notice): void {
  const { message, type = 'success', action } = notice;
  if (type !== 'info') playHaptic(type);
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({
    message,
    notice,
    duration: type === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
}

export function showErrorNotice(error: unknown): void {
  showNotice({ type: 'error', message: getErrorMessage(error) });
}

function NoticeView({ message: { message, notice } }: MessageComponentProps): ReactElement {
  const { type = 'success', action } = notice ?? {};
  const isLargeText = useIsLargeText();
  return (
    <View role="alert" style={styles.notice(type === 'error')}>
      {!isLargeText && <Icon icon={NOTICE_ICONS[type]} tone="inverse" />}
      <Text variant="labelStrong" tone="inverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
        >
          <Text variant="labelStrong" tone="inverse" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function NoticeHost(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      animationDuration={ANIMATION_DURATION_MS}
      MessageComponent={NoticeView}
    />
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii, touchTarget, floatingShadow }, runtime) => ({
  notice: (isError: boolean) => ({
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: runtime.insets.top + spacing.sm,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: isError ? colors.danger : colors.foreground,
    boxShadow: floatingShadow,
  }),
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
  action: { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));

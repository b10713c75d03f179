import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useIsOnline } from '../services/connectivity';
import { STATUS_COLOR_NAMES, type StatusTone } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const BODY_PADDING = 10;

interface BannerProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconComponent;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'caution',
  icon = Info,
  action,
  style,
}: BannerProps): ReactElement {
  const textTone = STATUS_COLOR_NAMES[tone].tone;
  const isLargeText = useIsLargeText();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner(tone), style]}
    >
      {!isLargeText && <Icon icon={icon} size={18} tone={textTone} />}
      <View style={styles.body}>
        <View style={styles.text(isLargeText)}>
          {title ? (
            <Text variant="labelStrong" tone={textTone}>
              {title}
            </Text>
          ) : null}
          <Text variant="label" tone={textTone}>
            {message}
          </Text>
        </View>
        {action && <Button variant="quiet" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

interface OfflineBannerProps {
  /** Also shows the banner, with Retry, when the phone is online but the request failed. */
  isShowingSavedData?: boolean;
  onRetry?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the phone is online and the data is current. */
export function OfflineBanner({ isShowingSavedData, onRetry, style }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner icon={CloudOff} message={t('common.offline')} style={style} />;
  if (!isShowingSavedData) return null;
  const retryAction = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Banner icon={CloudOff} message={t('common.outOfDate')} action={retryAction} style={style} />;
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  banner: (tone: StatusTone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors[STATUS_COLOR_NAMES[tone].background],
  }),
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingVertical: BODY_PADDING,
  },
  // With large text the action wraps below a text that needs the whole line.
  text: (isLargeText: boolean) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? 'auto' : '55%',
  }),
  // The touch target extends into the padding.
  action: { marginVertical: -BODY_PADDING },
}));

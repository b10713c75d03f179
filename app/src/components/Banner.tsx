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
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner(tone), style]}
    >
      <Icon icon={icon} size={18} tone={textTone} />
      <View style={styles.text}>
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
  text: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%' },
}));

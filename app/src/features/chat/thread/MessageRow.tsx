import dayjs from 'dayjs';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '../../../components/Avatar';
import { playHaptic } from '../../../components/haptics';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDate, formatTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { useDisplayName } from '../../safety/useDisplayName';
import type { ThreadRow } from './threadRows';

const AVATAR_SIZE = 30;
const TAIL_RADIUS = 6;

interface MessageRowProps extends ThreadRow {
  isGroup: boolean;
  onOpenMenu(messageId: string): void;
}

function formatDay(timestamp: number): string {
  const today = dayjs();
  if (today.isSame(timestamp, 'day')) return t('chat.thread.today');
  if (today.subtract(1, 'day').isSame(timestamp, 'day')) return t('chat.thread.yesterday');
  return formatDate(timestamp, today.isSame(timestamp, 'year') ? 'long' : 'medium');
}

function MessageRowContent(props: MessageRowProps): ReactElement {
  const { id, senderId, text, sentAt, deliveryStatus, isOwn, startsDay, startsRun, isGroup, onOpenMenu } =
    props;
  const senderName = useDisplayName(senderId) ?? '';
  const showsSender = isGroup && !isOwn;
  const isFailed = deliveryStatus === 'failed';
  const isInverse = isOwn && !isFailed;
  const statusText = deliveryStatus === 'sent' ? formatTime(sentAt) : t(`chat.thread.${deliveryStatus}`);
  const statusTone = isInverse ? 'inverse' : 'secondary';

  return (
    <View style={styles.row(startsRun)}>
      {startsDay && (
        <Text role="heading" variant="captionStrong" tone="secondary" isCentered style={styles.day}>
          {formatDay(sentAt)}
        </Text>
      )}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {showsSender && (
          <View style={styles.avatar}>{startsRun && <Avatar name={senderName} size={AVATAR_SIZE} />}</View>
        )}
        <Touchable
          aria-label={joinDetails([isOwn ? t('chat.thread.you') : senderName, text, statusText])}
          accessibilityHint={t('chat.thread.messageHint')}
          onPress={() => onOpenMenu(id)}
          onLongPress={() => {
            playHaptic('impact');
            onOpenMenu(id);
          }}
          style={[
            styles.bubble,
            isInverse && styles.inverse,
            isFailed && styles.failed,
            startsRun && (isOwn ? styles.ownTail : styles.otherTail),
          ]}
        >
          {showsSender && startsRun && (
            <Text variant="captionStrong" tone="secondary" numberOfLines={1}>
              {senderName}
            </Text>
          )}
          <View style={styles.content}>
            <Text tone={isInverse ? 'inverse' : 'foreground'} style={styles.text}>
              {text}
            </Text>
            <Text variant="caption" tone={isFailed ? 'danger' : statusTone} style={styles.status(isInverse)}>
              {statusText}
            </Text>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

/** A tap opens the same menu as a long press. */
export const MessageRow = memo(MessageRowContent);

const styles = StyleSheet.create(({ colors, spacing, radii, touchTarget }) => ({
  row: (startsRun: boolean) => ({ paddingTop: startsRun ? spacing.md : 3, paddingHorizontal: spacing.lg }),
  day: { paddingBottom: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: '82%',
    minHeight: touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  inverse: { borderColor: colors.foreground, backgroundColor: colors.foreground },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  ownTail: { borderTopRightRadius: TAIL_RADIUS },
  otherTail: { borderTopLeftRadius: TAIL_RADIUS },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  text: { flexShrink: 1 },
  status: (isInverse: boolean) => ({ flexShrink: 1, marginStart: 'auto', opacity: isInverse ? 0.75 : 1 }),
}));

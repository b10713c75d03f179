import type { ConversationSummary } from '@kinroam/domain/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText, useScaledLineCount } from '../../../components/useIsLargeText';
import { formatRelativeTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { useAppNavigation } from '../../../navigation/routes';
import { useUserId } from '../../../services/currentUser';
import { useDisplayName } from '../../safety/useDisplayName';
import { GroupAvatar } from '../GroupAvatar';
import { useConversationTitle } from '../useConversationTitle';
import { useDraft } from '../useDraft';
import { useOutbox } from '../useOutbox';

const AVATAR_SIZE = 48;

function usePreview({ id, kind, isRequest, lastMessage, unreadCount }: ConversationSummary): string {
  const { t } = useTranslation();
  const userId = useUserId();
  const draft = useDraft(id).value.trim();
  const displayName = useDisplayName(lastMessage?.senderId ?? null);

  if (draft !== '' && unreadCount === 0) return t('chat.list.draftPreview', { text: draft });
  if (lastMessage === null) return t(isRequest ? 'chat.list.requestPreview' : 'chat.list.emptyPreview');
  const { senderId, text } = lastMessage;
  if (senderId === userId) return t('chat.list.ownPreview', { text });
  return kind === 'group' && displayName ? t('chat.list.senderPreview', { displayName, text }) : text;
}

export function ConversationRow({ summary }: { summary: ConversationSummary }): ReactElement {
  const { id, kind, unreadCount, updatedAt } = summary;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const titleLineCount = useScaledLineCount(1);
  const title = useConversationTitle(summary.title, summary.peerId);
  const hasFailure = useOutbox().entries.some(
    ({ conversationId, status }) => conversationId === id && status === 'failed',
  );
  const messagePreview = usePreview(summary).replace(/\s+/g, ' ');
  const preview = hasFailure ? t('chat.list.failedPreview') : messagePreview;
  const isUnread = unreadCount > 0;
  const previewTone = isUnread ? 'foreground' : 'secondary';
  const time = formatRelativeTime(updatedAt);
  const unreadText = isUnread && t('chat.list.unreadCount', { count: unreadCount });

  const timeLabel = (
    <Text variant="caption" tone="secondary">
      {time}
    </Text>
  );
  const avatar =
    kind === 'group' ? <GroupAvatar size={AVATAR_SIZE} /> : <Avatar name={title} size={AVATAR_SIZE} />;

  return (
    <Touchable
      aria-label={joinDetails([title, unreadText, preview, time])}
      onPress={() => navigation.navigate('ChatThread', { conversationId: id })}
      style={styles.row}
    >
      {!isLargeText && avatar}
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={titleLineCount} style={styles.flexible}>
            {title}
          </Text>
          {!isLargeText && timeLabel}
        </View>
        <View style={styles.line}>
          <Text
            variant="label"
            tone={hasFailure ? 'danger' : previewTone}
            numberOfLines={2}
            style={styles.flexible}
          >
            {preview}
          </Text>
          {isUnread && <Badge count={unreadCount} />}
        </View>
        {isLargeText && timeLabel}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
}));

import type { Conversation } from '@kinroam/domain/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../format/lists';
import { GroupAvatar } from '../GroupAvatar';

const AVATAR_SIZE = 64;

interface ThreadIntroductionProps {
  conversation: Conversation;
  title: string;
}

/** Shown above the first message. */
export function ThreadIntroduction({ conversation, title }: ThreadIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const isGroup = conversation.kind === 'group';
  return (
    <View style={styles.container}>
      <View style={styles.avatar}>
        {isGroup ? <GroupAvatar size={AVATAR_SIZE} /> : <Avatar name={title} size={AVATAR_SIZE} />}
      </View>
      <Text variant="bodyStrong" isCentered>
        {isGroup
          ? joinDetails([title, t('chat.menu.memberCount', { count: conversation.memberIds.length })])
          : t('chat.thread.directIntroduction', { displayName: title })}
      </Text>
      <Text variant="label" tone="secondary" isCentered>
        {t('chat.thread.privacyTip')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  container: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
  avatar: { alignSelf: 'center' },
}));

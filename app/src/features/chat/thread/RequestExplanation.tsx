import { getPeerId, type Conversation } from '@kinroam/domain/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../../components/Text';
import { useUserId } from '../../../services/currentUser';
import { useDisplayName } from '../../safety/useDisplayName';

/** Follows the messages of an unanswered request. It scrolls with them, since large text would fill the footer. */
export function RequestExplanation({ conversation }: { conversation: Conversation }): ReactNode {
  const { kind, pendingMemberIds } = conversation;
  const { t } = useTranslation();
  const userId = useUserId() ?? '';
  const displayName = useDisplayName(getPeerId(conversation, userId)) ?? t('safety.unknownMember');

  if (!pendingMemberIds.includes(userId)) return null;
  return (
    <View style={styles.explanation}>
      <Text variant="bodyStrong" isCentered>
        {t(`chat.request.${kind}.title`, { displayName })}
      </Text>
      <Text variant="label" tone="secondary" isCentered>
        {t(`chat.request.${kind}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  explanation: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.sm },
}));

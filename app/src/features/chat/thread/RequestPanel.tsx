import { acceptConversationContract, getPeerId, type Conversation } from '@kinroam/domain/chat';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { showErrorNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/services';
import { useGatedAction } from '../../auth/useGatedAction';
import { useDisplayName } from '../../safety/useDisplayName';
import { useLeaveConversation } from './useLeaveConversation';

interface RequestPanelProps {
  conversation: Conversation;
  userId: string;
  onOpenMenu(): void;
}

/** Replaces the input bar until the user has answered the request. */
export function RequestPanel({ conversation, userId, onOpenMenu }: RequestPanelProps): ReactElement {
  const { id: conversationId, kind } = conversation;
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const displayName = useDisplayName(getPeerId(conversation, userId)) ?? t('safety.unknownMember');
  const { isLeaving, leaveConversation } = useLeaveConversation(conversation, userId);
  const acceptance = useMutation({
    mutationFn: () => callFunction(acceptConversationContract, { conversationId }),
    onError: showErrorNotice,
  });
  const acceptLabel = t(`chat.request.${kind}.accept`);
  const acceptRequest = useGatedAction('writer', acceptLabel, () => acceptance.mutate());

  return (
    <>
      <ScrollView bounces={false} style={styles.explanation}>
        <Text variant="bodyStrong" isCentered>
          {t(`chat.request.${kind}.title`, { displayName })}
        </Text>
        <Text variant="label" tone="secondary" isCentered>
          {t(`chat.request.${kind}.message`)}
        </Text>
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('chat.request.decline')}
          isLoading={isLeaving}
          onPress={leaveConversation}
          style={styles.button}
        />
        <Button
          label={acceptLabel}
          isLoading={acceptance.isPending || acceptance.isSuccess}
          onPress={acceptRequest}
          style={styles.button}
        />
      </View>
      <Button variant="quiet" label={t('chat.request.reportOrBlock')} onPress={onOpenMenu} />
    </>
  );
}

const styles = StyleSheet.create(({ spacing }, runtime) => ({
  // With large text it scrolls, so that the messages stay in view.
  explanation: { maxHeight: runtime.screen.height / 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
}));

import { acceptConversationContract, type Conversation } from '@kinroam/domain/chat';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { showErrorNotice } from '../../../components/Notice';
import { useServices } from '../../../services/services';
import { useGatedAction } from '../../auth/useGatedAction';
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
  const { isLeaving, leaveConversation } = useLeaveConversation(conversation, userId);
  const acceptance = useMutation({
    mutationFn: () => callFunction(acceptConversationContract, { conversationId }),
    onError: showErrorNotice,
  });
  const acceptLabel = t(`chat.request.${kind}.accept`);
  const acceptRequest = useGatedAction('writer', acceptLabel, () => acceptance.mutate());

  return (
    <>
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

const styles = StyleSheet.create(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));

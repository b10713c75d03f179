import { leaveConversationContract, type Conversation } from '@kinroam/domain/chat';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/ConfirmDialog';
import { showErrorNotice } from '../../../components/Notice';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { useGatedAction } from '../../auth/useGatedAction';
import { useDraft } from '../useDraft';
import { useOutbox } from '../useOutbox';

interface ConversationDeparture {
  label: string;
  isLeaving: boolean;
  leaveConversation(): void;
}

/** Leaves a group, declines a request or removes a direct conversation, after a confirmation. */
export function useLeaveConversation(conversation: Conversation, userId: string): ConversationDeparture {
  const { id, kind, pendingMemberIds } = conversation;
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const navigation = useAppNavigation();
  const { removeEntries } = useOutbox();
  const draft = useDraft(id);
  const { mutate, isPending } = useMutation({
    mutationFn: () => callFunction(leaveConversationContract, { conversationId: id }),
    onSuccess: async () => {
      if (navigation.isFocused()) navigation.goBack();
      removeEntries(({ conversationId }) => conversationId === id);
      await draft.resetValue();
    },
    onError: showErrorNotice,
  });

  const variant = pendingMemberIds.includes(userId) ? 'request' : kind;
  const label = t(`chat.leave.${variant}.action`);
  const leaveConversation = useGatedAction('writer', label, async () => {
    const isConfirmed = await confirmAction({
      title: t(`chat.leave.${variant}.title`),
      message: t(`chat.leave.${variant}.message`),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  });
  return { label, isLeaving: isPending, leaveConversation };
}

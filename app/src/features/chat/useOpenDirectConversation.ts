import { openDirectConversationContract } from '@kinroam/domain/chat';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorNotice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useGatedAction } from '../auth/useGatedAction';

interface DirectConversationOpener {
  openConversation(): void;
  isOpening: boolean;
}

/** Opens the thread with `peerId`, or explains why not. With `replace`, Back skips the current screen. */
export function useOpenDirectConversation(
  peerId: string,
  navigationAction: 'push' | 'replace' = 'push',
): DirectConversationOpener {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const navigation = useAppNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => callFunction(openDirectConversationContract, { peerId }),
    onSuccess: (params) => navigation[navigationAction]('ChatThread', params),
    onError: showErrorNotice,
  });
  const openConversation = useGatedAction('poster', t('chat.guestTitle'), () => mutate(), peerId);
  return { openConversation, isOpening: isPending };
}

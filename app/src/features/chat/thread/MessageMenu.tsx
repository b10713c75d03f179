import { OperationError } from '@kinroam/domain/callable';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { showErrorNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useIsOnline } from '../../../services/connectivity';
import { useServices } from '../../../services/services';
import { useDisplayName } from '../../safety/useDisplayName';
import { useSafetyActions } from '../../safety/useSafetyActions';
import { useOutbox } from '../useOutbox';
import type { ThreadRow } from './threadRows';

const QUOTE_LINE_COUNT = 3;

interface MessageMenuProps {
  conversationId: string;
  row: ThreadRow;
  onClose(): void;
}

/** Retry and Delete for a failed message; otherwise empty. */
function useFailureActions(messageId: string): SheetAction[] {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { entries, queueMessage, removeEntries } = useOutbox();
  const entry = entries.find(({ id }) => id === messageId);
  if (!entry?.error) return [];

  const error = new OperationError(entry.error.reason, `Message ${messageId} failed.`, entry.error.retryAt);
  return [
    {
      label: t('chat.menu.retry'),
      description: getErrorMessage(error),
      icon: RotateCw,
      isDisabled: !isOnline,
      onPress: () => queueMessage(entry.conversationId, entry.text, messageId),
    },
    {
      label: t('chat.menu.deleteUnsent'),
      icon: Trash,
      isDestructive: true,
      onPress: () => removeEntries(({ id }) => id === messageId),
    },
  ];
}

export function MessageMenu({ conversationId, row, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices().platform;
  const displayName = useDisplayName(row.senderId) ?? t('safety.unknownMember');
  const failureActions = useFailureActions(row.id);
  const safetyActions = useSafetyActions(
    { type: 'message', id: row.id, parentId: conversationId },
    { id: row.senderId, displayName },
  );
  const shareAction = {
    label: t('chat.menu.share'),
    icon: Share,
    onPress: () => void sharing.shareText(row.text).catch(showErrorNotice),
  };

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t(row.deliveryStatus === 'failed' ? 'chat.menu.failedTitle' : 'chat.menu.messageTitle')}
      actions={row.isOwn ? [...failureActions, shareAction] : [shareAction, ...safetyActions]}
    >
      {/* The sheet covers the latest messages. */}
      <Text tone="secondary" numberOfLines={QUOTE_LINE_COUNT}>
        {row.text}
      </Text>
    </ActionSheet>
  );
}

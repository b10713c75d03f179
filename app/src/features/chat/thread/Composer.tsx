import { MAX_MESSAGE_LENGTH } from '@kinroam/domain/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../../components/haptics';
import { MessageInputBar } from '../../../components/MessageInputBar';
import { showErrorNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { confirmPersonalDetails } from '../../safety/confirmPersonalDetails';
import { useDraft } from '../useDraft';
import { useOutbox } from '../useOutbox';

interface ComposerProps {
  conversationId: string;
  /** Null once the request has been accepted. */
  remainingMessageCount: number | null;
  disabledNotice: string | null;
}

export function Composer({
  conversationId,
  remainingMessageCount,
  disabledNotice,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft(conversationId);
  const { queueMessage } = useOutbox();

  async function sendDraft(): Promise<void> {
    const text = draft.value.trim();
    if (!(await confirmPersonalDetails(text))) return;
    playHaptic('selection');
    queueMessage(conversationId, text);
    await draft.resetValue();
  }

  return (
    <>
      {remainingMessageCount !== null && disabledNotice === null && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('chat.thread.remainingCount', { count: remainingMessageCount })}
        </Text>
      )}
      <MessageInputBar
        label={t('chat.thread.inputLabel')}
        sendLabel={t('chat.thread.send')}
        value={draft.value}
        onChangeText={(text) => void draft.setValue(text).catch(showErrorNotice)}
        onSend={() => void sendDraft()}
        characterLimit={MAX_MESSAGE_LENGTH}
        disabledNotice={disabledNotice}
      />
    </>
  );
}

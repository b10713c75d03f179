import { documentIdSchema, getErrorReason } from '@kinroam/domain/callable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { useUserId } from '../../../services/currentUser';
import { useAccess } from '../../auth/useAccess';
import { ChatInvitationScreen } from '../ChatInvitationScreen';
import { Thread } from './Thread';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useConversation } from './useConversation';

function UnavailableScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        scene="rain"
        title={t('chat.thread.unavailableTitle')}
        message={t('chat.thread.unavailableMessage')}
        action={{ label: t('chat.thread.openList'), onPress: () => navigation.popTo('Conversations') }}
      />
    </Screen>
  );
}

function ThreadLoader({ conversationId, userId }: { conversationId: string; userId: string }): ReactElement {
  const { data: conversation, error, refetch } = useConversation(conversationId);
  if (conversation) return <Thread conversation={conversation} userId={userId} />;
  if (getErrorReason(error) === 'not_found') return <UnavailableScreen />;
  return (
    <Screen isScrollable={false}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ThreadSkeleton />}
    </Screen>
  );
}

export function ChatThreadScreen(): ReactElement {
  const { conversationId } = useRouteParams<'ChatThread'>();
  const userId = useUserId();
  const { needsOnboarding } = useAccess('reader');
  if (needsOnboarding || userId === null) return <ChatInvitationScreen />;
  if (!documentIdSchema.safeParse(conversationId).success) return <UnavailableScreen />;
  return <ThreadLoader key={conversationId} conversationId={conversationId} userId={userId} />;
}

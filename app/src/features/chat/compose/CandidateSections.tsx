import { postSchema } from '@kinroam/domain/community';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListGroup } from '../../../components/ListRow';
import { Section } from '../../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useUserId } from '../../../services/currentUser';
import { useLiveList } from '../../../services/useLiveList';
import { useHiddenUserIds } from '../../safety/useHiddenUserIds';
import { createRecentPostsQuery } from '../chatQueries';
import { useConversationSummaries } from '../useConversationSummaries';

const RECENT_POST_COUNT = 30;
const postAuthorSchema = postSchema.pick({ authorId: true });

interface CandidateSectionsProps {
  /** Members who are not offered. */
  excludedIds?: string[];
  /** Returns a keyed row. */
  renderMember(memberId: string): ReactElement;
}

/** The members whom the user can choose: their direct peers, then the authors of recent posts. */
export function CandidateSections({ excludedIds = [], renderMember }: CandidateSectionsProps): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const hiddenUserIds = useHiddenUserIds();
  const summaries = useConversationSummaries();
  const posts = useLiveList({
    name: 'recentPostAuthors',
    createQuery: createRecentPostsQuery,
    schema: postAuthorSchema,
    pageSize: RECENT_POST_COUNT,
    isEnabled: true,
  });

  const failedList = [summaries, posts].find(({ error }) => error !== null);
  if (failedList) return <ErrorState isCompact error={failedList.error} onRetry={failedList.retry} />;
  if (summaries.items === undefined || posts.items === undefined) {
    return (
      <SkeletonGroup>
        <Skeleton width="55%" height={24} />
        <Skeleton height={220} radius={20} />
      </SkeletonGroup>
    );
  }

  const peerIds = summaries.items
    .flatMap(({ peerId, isRequest }) => (peerId && !isRequest ? [peerId] : []))
    .filter((peerId) => !excludedIds.includes(peerId));
  const excludedAuthorIds = [userId, ...excludedIds, ...hiddenUserIds, ...peerIds];
  const authorIds = [...new Set(posts.items.map(({ authorId }) => authorId))].filter(
    (authorId) => !excludedAuthorIds.includes(authorId),
  );
  if (peerIds.length + authorIds.length === 0) {
    return <EmptyState title={t('chat.compose.emptyTitle')} message={t('chat.compose.noDirectory')} />;
  }

  function renderSection(title: string, memberIds: string[]): ReactNode {
    if (memberIds.length === 0) return null;
    return (
      <Section title={title}>
        <ListGroup>{memberIds.map(renderMember)}</ListGroup>
      </Section>
    );
  }

  return (
    <>
      <OfflineBanner isShowingSavedData={posts.isDisconnected} />
      {renderSection(t('chat.compose.contacts'), peerIds)}
      {renderSection(t('chat.compose.authors'), authorIds)}
      <Text variant="label" tone="secondary">
        {t('chat.compose.noDirectory')}
      </Text>
    </>
  );
}

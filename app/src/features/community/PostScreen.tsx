import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { CardSkeleton, RowSkeleton } from '../../components/ListSkeletons';
import { Screen } from '../../components/Screen';
import { SkeletonGroup } from '../../components/Skeleton';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useAccess } from '../auth/useAccess';
import { PostThread } from './comments/PostThread';
import { CommunityInvitation } from './CommunityInvitation';
import { usePost } from './post/usePost';
import { useOwnReactionSync } from './post/useReaction';

function LivePostScreen({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { needsOnboarding } = useAccess('reader');
  const { post, error, retry } = usePost(postId);
  useOwnReactionSync();

  function renderFallback(): ReactElement {
    if (needsOnboarding) return <CommunityInvitation />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (post === null) {
      return (
        <EmptyState
          scene="rain"
          title={t('community.post.unavailableTitle')}
          message={t('community.post.unavailableMessage')}
          action={{
            label: t('community.post.openFeed'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Community' }),
          }}
        />
      );
    }
    return (
      <SkeletonGroup>
        <CardSkeleton />
        <RowSkeleton />
      </SkeletonGroup>
    );
  }

  if (post && !needsOnboarding) return <PostThread post={post} />;
  return <Screen title={t('community.post.title')}>{renderFallback()}</Screen>;
}

export function PostScreen(): ReactElement {
  const { postId } = useRouteParams<'Post'>();
  return <LivePostScreen key={postId} postId={postId} />;
}

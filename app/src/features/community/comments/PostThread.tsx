import { commentSchema, type Comment, type Post } from '@kinroam/domain/community';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Divider } from '../../../components/ListRow';
import { DisconnectedBanner, LIST_CONTENT_STYLE } from '../../../components/LiveListView';
import { RecyclingList } from '../../../components/RecyclingList';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { RADII } from '../../../theme/tokens';
import { createCommentsQuery } from '../communityQueries';
import { PostCard } from '../post/PostCard';
import { useAuthoredList, type AuthoredList } from '../useAuthoredList';
import { CommentInput } from './CommentInput';
import { CommentRow } from './CommentRow';
import { HiddenComments } from './HiddenComments';
import { useCommentForm } from './useCommentForm';

const COMMENT_PAGE_SIZE = 30;

/** What follows the loaded comments. */
function CommentListFooter({ post, comments }: { post: Post; comments: AuthoredList<Comment> }): ReactNode {
  const { t } = useTranslation();
  const { items, error, hasMore, isDisconnected, retry } = comments;
  if (error) return <ErrorState isCompact error={error} onRetry={retry} />;
  if (items === undefined || (hasMore && !isDisconnected)) {
    return (
      <SkeletonGroup>
        <Skeleton height={72} radius={RADII.card} />
      </SkeletonGroup>
    );
  }
  const emptyState = items.length === 0 && (
    <EmptyState
      isCompact
      title={t('community.comments.emptyTitle')}
      message={t('community.comments.emptyMessage')}
    />
  );
  return <HiddenComments post={post} comments={comments.hiddenItems} fallback={emptyState} />;
}

/** A post above its live comments and the comment input. */
export function PostThread({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<TextInput>(null);
  const [createdCommentId, setCreatedCommentId] = useState<string | null>(null);
  const comments = useAuthoredList({
    name: `comments:${post.id}`,
    createQuery: (firestore, userId) => createCommentsQuery(firestore, userId, post.id),
    schema: commentSchema,
    pageSize: COMMENT_PAGE_SIZE,
  });
  const form = useCommentForm(post.id, comments.items ?? [], setCreatedCommentId);

  // The new comment can be on a page that has not loaded yet.
  const isCreatedCommentLoaded = comments.items?.some(({ id }) => id === createdCommentId) ?? false;
  useEffect(() => {
    if (createdCommentId !== null && !isCreatedCommentLoaded) comments.loadMore();
  }, [comments, createdCommentId, isCreatedCommentLoaded]);
  useEffect(() => {
    if (isCreatedCommentLoaded) listRef.current?.scrollToEnd({ animated: true });
  }, [createdCommentId, isCreatedCommentLoaded]);

  const { setEditedComment } = form;
  const editComment = useCallback(
    (comment: Comment) => {
      setEditedComment(comment);
      inputRef.current?.focus();
    },
    [setEditedComment],
  );

  return (
    <Screen
      title={t('community.post.title')}
      isScrollable={false}
      footer={
        <CommentInput ref={inputRef} post={post} form={form} isDisconnected={comments.isDisconnected} />
      }
    >
      {comments.isDisconnected && <DisconnectedBanner />}
      <RecyclingList
        ref={listRef}
        data={comments.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CommentRow comment={item} onEdit={editComment} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.header}>
            <PostCard post={post} />
            <SectionHeader title={t('community.comments.title')} />
          </View>
        }
        ListFooterComponent={<CommentListFooter post={post} comments={comments} />}
        contentContainerStyle={LIST_CONTENT_STYLE}
        onEndReached={comments.loadMore}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({ header: { gap: spacing.lg } }));

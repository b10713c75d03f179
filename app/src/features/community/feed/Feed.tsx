import type { TopicGroupId } from '@kinroam/domain/community';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListRow';
import { LIST_CONTENT_STYLE, LiveListView } from '../../../components/LiveListView';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { EmailVerificationBanner } from '../../auth/EmailVerificationBanner';
import { useIsEmailUnverified } from '../../auth/useIsEmailUnverified';
import { TopicGroupRow } from '../groups/TopicGroupRow';
import { PostCard } from '../post/PostCard';
import { useOpenPost } from '../post/usePost';
import { NewPostButton } from './NewPostButton';
import { useFeed } from './useFeed';
import { isTopicGroup, type FeedFilter } from './useFeedFilter';

/** The end of the content scrolls clear of the floating button. */
const BOTTOM_PADDING = 80;
const CONTENT_STYLE = { ...LIST_CONTENT_STYLE, paddingBottom: BOTTOM_PADDING };

function FeedHeader({ groupId }: { groupId: TopicGroupId | null }): ReactElement {
  const hasContent = useIsEmailUnverified() || groupId !== null;
  return (
    <View style={hasContent && styles.header}>
      <EmailVerificationBanner />
      {groupId !== null && (
        <ListGroup>
          <TopicGroupRow groupId={groupId} />
        </ListGroup>
      )}
    </View>
  );
}

function PostSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function Feed({ filter, groupIds }: { filter: FeedFilter; groupIds: TopicGroupId[] }): ReactElement {
  const { t } = useTranslation();
  const feed = useFeed(groupIds);
  const openPost = useOpenPost();
  const groupId = isTopicGroup(filter) ? filter : null;
  // Below a group's card, the picture would push the message under the floating button.
  const isCompact = useIsNarrowScreen() && groupId !== null;

  return (
    <View style={styles.feed}>
      <LiveListView
        // A new list starts at its top, where the revealed posts are.
        key={feed.cutoff}
        list={feed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PostCard post={item} onOpen={openPost} />}
        ItemSeparatorComponent={PostSeparator}
        contentContainerStyle={CONTENT_STYLE}
        header={<FeedHeader groupId={groupId} />}
        emptyState={
          <View style={styles.empty}>
            <EmptyState
              isCompact={isCompact}
              title={t('community.feed.emptyTitle')}
              message={t('community.feed.emptyMessage')}
            />
          </View>
        }
      />
      {feed.hasNewPosts && (
        <View aria-live="polite" style={styles.newPosts}>
          <Button
            isPill
            isFloating
            icon={ArrowUp}
            label={t('community.feed.newPosts')}
            onPress={feed.revealNewPosts}
          />
        </View>
      )}
      <View style={styles.newPost}>
        <NewPostButton groupId={groupId} isDisconnected={feed.isDisconnected} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  feed: { flex: 1, overflow: 'hidden' },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  empty: { flexGrow: 1, paddingBottom: BOTTOM_PADDING },
  separator: { height: spacing.md },
  newPosts: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
  newPost: { position: 'absolute', end: spacing.lg, bottom: spacing.lg, maxWidth: '85%' },
}));

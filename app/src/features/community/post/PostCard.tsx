import { deletePostContract, type Post } from '@kinroam/domain/community';
import { listVisiblePhotoIds } from '@kinroam/domain/photos';
import { useRoute } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ExpandableText } from '../../../components/ExpandableText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { PhotoGrid } from '../../photos/PhotoGrid';
import { ContentStatusBanner } from '../../safety/ContentStatusBanner';
import { AuthorHeader } from './AuthorHeader';
import { LinkedPlace } from './LinkedPlace';
import { getDeletionKey, OwnContentMenu } from './OwnContentMenu';
import { PostActions } from './PostActions';

interface PostCardProps {
  post: Post;
  /** Absent on the post's own screen, which shows the whole text. */
  onOpen?(post: Post): void;
}

function OwnPostMenu({ post }: { post: Post }): ReactElement {
  const navigation = useAppNavigation();
  const { callFunction } = useServices();
  const route = useRoute();

  async function deletePost(): Promise<void> {
    await callFunction(deletePostContract, { postId: post.id });
    if (route.name === 'Post' && navigation.isFocused()) navigation.goBack();
  }

  return (
    <OwnContentMenu
      section="post"
      contentId={post.id}
      onEdit={() => navigation.navigate('PostComposer', { post, groupId: post.groupId })}
      deleteContent={deletePost}
    />
  );
}

export const PostCard = memo(function PostCard({ post, onOpen }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, authorId, groupId, text, place, status } = post;
  const openPost = onOpen && (() => onOpen(post));
  // The server hides a post first when it deletes it.
  const isDeleting = useIsMutating({ mutationKey: getDeletionKey(id) }) > 0;

  return (
    <View role="article">
      <Card>
        <AuthorHeader
          content={post}
          avatarSize={40}
          groupName={groupId === null ? undefined : t(`community.topics.${groupId}.name`)}
          ownMenu={<OwnPostMenu post={post} />}
        />
        {!isDeleting && <ContentStatusBanner status={status} />}
        {openPost ? (
          // A shortcut for the finger. Assistive technology reads the text, and opens the post by its comments button.
          <Touchable role="none" accessible={false} focusable={false} onPress={openPost}>
            <ExpandableText key={id} text={text} />
          </Touchable>
        ) : (
          <Text selectable>{text}</Text>
        )}
        <PhotoGrid photoIds={listVisiblePhotoIds(post)} ownerId={authorId} requiresToken />
        {place && <LinkedPlace place={place} />}
        {status === 'visible' && <PostActions post={post} onOpenComments={openPost} />}
      </Card>
    </View>
  );
});

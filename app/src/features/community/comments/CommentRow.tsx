import { deleteCommentContract, type Comment } from '@kinroam/domain/community';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/services';
import { ContentStatusBanner } from '../../safety/ContentStatusBanner';
import { AuthorHeader } from '../post/AuthorHeader';
import { OwnContentMenu } from '../post/OwnContentMenu';

const AVATAR_SIZE = 32;

interface CommentRowProps {
  comment: Comment;
  onEdit(comment: Comment): void;
}

export const CommentRow = memo(function CommentRow({ comment, onEdit }: CommentRowProps): ReactElement {
  const { callFunction } = useServices();
  const { id, postId, text, status } = comment;
  const ownMenu = (
    <OwnContentMenu
      section="comments"
      contentId={id}
      onEdit={() => onEdit(comment)}
      deleteContent={() => callFunction(deleteCommentContract, { postId, commentId: id })}
    />
  );
  return (
    <View role="article" style={styles.row}>
      <AuthorHeader content={comment} avatarSize={AVATAR_SIZE} ownMenu={ownMenu} />
      <View style={styles.body}>
        <Text selectable>{text}</Text>
        <ContentStatusBanner status={status} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create(({ spacing }) => ({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  body: { gap: spacing.sm, paddingStart: AVATAR_SIZE + spacing.md },
}));

import type { Comment, Post } from '@kinroam/domain/community';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useUserId } from '../../../services/currentUser';
import { CommentRow } from './CommentRow';

interface HiddenCommentsProps {
  post: Post;
  /** The comments that a block hides from the user. */
  comments: Comment[];
  /** Rendered when there is nothing to offer. */
  fallback: ReactNode;
}

/** Other members still see these comments, so the post's author can show them in order to report one. */
export function HiddenComments({ post, comments, fallback }: HiddenCommentsProps): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  const [isShown, setIsShown] = useState(false);
  if (post.authorId !== userId || comments.length === 0) return fallback;
  if (!isShown) {
    return (
      <Button
        variant="quiet"
        icon={Eye}
        label={t('community.comments.showHidden')}
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <>
      <Banner
        icon={Eye}
        message={t('community.comments.hiddenNotice')}
        action={{ label: t('community.comments.hideAgain'), onPress: () => setIsShown(false) }}
      />
      {comments.map((comment) => (
        // The user is the author of none of them, so no row offers Edit.
        <CommentRow key={comment.id} comment={comment} onEdit={() => undefined} />
      ))}
    </>
  );
}

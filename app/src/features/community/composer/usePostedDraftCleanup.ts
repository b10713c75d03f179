import type { Post } from '@kinroam/domain/community';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { PhotoDraft } from '../../photos/photoDraft';
import { usePhotoDraft } from '../../photos/usePhotoDraft';
import { getDraftName, usePostDraft, type PostFormValues } from './usePostDraft';

/** False when the member has changed anything since `post` was sent. */
export function isDraftInPost(post: Post, draft: PostFormValues, photoDraft: PhotoDraft): boolean {
  const isPublished = (photoId: string | null): boolean => post.photoIds.some((id) => id === photoId);
  return (
    post.id === draft.postId &&
    post.text === draft.text.trim() &&
    post.groupId === draft.groupId &&
    post.place?.id === draft.place?.id &&
    photoDraft.localPhotos.every(({ confirmedPhotoId }) => isPublished(confirmedPhotoId)) &&
    !photoDraft.removedPhotoIds.some(isPublished)
  );
}

/**
 * Deletes the draft of a new post once it is among `posts`, as it is after a lost reply. The draft holds the post's
 * id, so the next post written over it would replace that one.
 */
export function usePostedDraftCleanup(posts: Post[]): void {
  const { value: draft, resetValue } = usePostDraft(null);
  const photoDraft = usePhotoDraft(getDraftName(null));
  const isPosted = draft !== null && posts.some((post) => isDraftInPost(post, draft, photoDraft.draft));
  // An open composer still needs its photos for a retry.
  const isDeletable = useIsFocused() && isPosted && photoDraft.isLoaded;

  const deleteDraft = useEffectEvent(() => Promise.all([resetValue(), photoDraft.discardDraft()]));
  useEffect(() => {
    if (isDeletable) deleteDraft().catch(console.warn);
  }, [isDeletable]);
}

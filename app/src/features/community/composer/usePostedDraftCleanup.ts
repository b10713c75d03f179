import type { Post } from '@kinroam/domain/community';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePhotoDraft } from '../../photos/usePhotoDraft';
import { getDraftName, usePostDraft } from './usePostDraft';

/**
 * Deletes the draft of a new post once it is among `posts`, as it is after a lost reply. The draft holds the post's
 * id, so the next post written over it would replace that one.
 */
export function usePostedDraftCleanup(posts: Post[]): void {
  const { value: draft, resetValue } = usePostDraft(null);
  const photoDraft = usePhotoDraft(getDraftName(null));
  const isPosted = posts.some(({ id, text }) => id === draft?.postId && text === draft.text.trim());
  // An open composer still needs its photos for a retry.
  const isDeletable = useIsFocused() && isPosted && photoDraft.isLoaded;

  const deleteDraft = useEffectEvent(() => Promise.all([resetValue(), photoDraft.discardDraft()]));
  useEffect(() => {
    if (isDeletable) deleteDraft().catch(console.warn);
  }, [isDeletable]);
}

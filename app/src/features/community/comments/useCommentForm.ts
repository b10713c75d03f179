import { saveCommentContract, type Comment } from '@kinroam/domain/community';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { showErrorNotice } from '../../../components/Notice';
import { useServices } from '../../../services/services';
import { useStoredState } from '../../../services/storedState';
import { confirmPersonalDetails } from '../../safety/confirmPersonalDetails';

/** The id is kept with the text, so that a retry after a restart is the same request. */
const commentDraftSchema = z.object({ id: z.string(), text: z.string() });
type CommentDraft = z.infer<typeof commentDraftSchema>;

export interface CommentForm {
  text: string;
  isEditing: boolean;
  isSaving: boolean;
  error: Error | null;
  setText(text: string): void;
  /** Puts `comment` in the input, or with null returns to the new comment. */
  setEditedComment(comment: Comment | null): void;
  submitComment(): void;
}

/** The input below a post: a new comment, which survives a restart, or an edit of an earlier one. */
export function useCommentForm(
  postId: string,
  comments: Comment[],
  onCreated: (commentId: string) => void,
): CommentForm {
  const { callFunction } = useServices();
  const [edit, setEdit] = useState<CommentDraft | null>(null);
  const storedDraft = useStoredState<CommentDraft | null>({
    name: `commentDraft:${postId}`,
    schema: commentDraftSchema,
    defaultValue: null,
    scope: 'user',
  });
  const draft = edit ?? storedDraft.value;

  const save = useMutation({
    mutationFn: ({ id, text }: CommentDraft) =>
      callFunction(saveCommentContract, { postId, commentId: id, text }),
    async onSuccess(_, { id }) {
      if (id !== storedDraft.value?.id) return setEdit(null);
      onCreated(id);
      await storedDraft.resetValue();
    },
  });

  // After a lost reply the comment arrives while its draft remains, and typing over the draft would edit it.
  const isDraftPosted =
    !save.isPending &&
    comments.some(({ id, text }) => id === storedDraft.value?.id && text === storedDraft.value.text.trim());
  const deleteDraft = useEffectEvent(() => {
    save.reset();
    storedDraft.resetValue().catch(showErrorNotice);
  });
  useEffect(() => {
    if (isDraftPosted) deleteDraft();
  }, [isDraftPosted]);

  function setText(text: string): void {
    if (save.isPending) return;
    if (edit) setEdit({ id: edit.id, text });
    else if (text === '') storedDraft.resetValue().catch(showErrorNotice);
    else storedDraft.setValue({ id: draft?.id ?? randomUUID(), text }).catch(showErrorNotice);
  }

  async function submitComment(): Promise<void> {
    if (draft && (await confirmPersonalDetails(draft.text))) save.mutate(draft);
  }

  return {
    text: draft?.text ?? '',
    isEditing: edit !== null,
    isSaving: save.isPending,
    error: save.error,
    setText,
    setEditedComment: setEdit,
    submitComment: () => void submitComment(),
  };
}

import {
  applyReaction,
  ownReactionsSchema,
  setReactionContract,
  type OwnReactions,
  type Post,
} from '@kinroam/domain/community';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../../components/haptics';
import { showErrorNotice } from '../../../components/Notice';
import { useServices } from '../../../services/services';
import { useStoredState, type StoredStateDefinition } from '../../../services/storedState';
import { useGatedAction } from '../../auth/useGatedAction';
import { useOwnDocumentSync } from '../../auth/useOwnDocumentSync';

const MUTATION_KEY = ['setReaction'];

const OWN_REACTIONS_STATE: StoredStateDefinition<OwnReactions> = {
  name: 'ownReactions',
  schema: ownReactionsSchema,
  defaultValue: { postIds: [] },
  scope: 'user',
};

interface ReactionState {
  postId: string;
  hasReacted: boolean;
  reactionCount: number;
}

export function useOwnReactionSync(): void {
  useOwnDocumentSync('activity/reactions', OWN_REACTIONS_STATE);
}

/** A press shows at once, wherever the post is displayed, and reverts if the server refuses it. */
export function useReaction({ id, reactionCount }: Post): ReactionState & { toggleReaction(): void } {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const ownReactions = useStoredState(OWN_REACTIONS_STATE);

  // A list can recycle the row during the request, so the callbacks take the post from their variables.
  const update = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations of one scope run in order.
    scope: { id: 'setReaction' },
    mutationFn: ({ postId, hasReacted }: ReactionState) =>
      callFunction(setReactionContract, { postId, hasReacted }),
    onSuccess: (_, { postId, hasReacted }) =>
      ownReactions.updateValue((current) => applyReaction(current, postId, hasReacted)).catch(console.warn),
    onError: showErrorNotice,
  });
  const pendingStates = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as ReactionState,
  });

  const storedState = { postId: id, hasReacted: ownReactions.value.postIds.includes(id), reactionCount };
  const state = pendingStates.filter(({ postId }) => postId === id).at(-1) ?? storedState;

  function toggleReaction(): void {
    playHaptic('selection');
    const hasReacted = !state.hasReacted;
    update.mutate({ postId: id, hasReacted, reactionCount: state.reactionCount + (hasReacted ? 1 : -1) });
  }

  return {
    ...state,
    toggleReaction: useGatedAction('poster', t('community.signInToJoin'), toggleReaction, id),
  };
}

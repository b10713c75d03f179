import { z } from 'zod';
import { useStoredState, type StoredState } from '../../services/storedState';

const draftSchema = z.string();

/** The unsent text of a conversation. It survives a restart. */
export function useDraft(conversationId: string): StoredState<string> {
  return useStoredState({
    name: `chatDraft:${conversationId}`,
    schema: draftSchema,
    defaultValue: '',
    scope: 'user',
  });
}

import { hiddenUsersSchema, type HiddenUsers } from '@kinroam/domain/safety';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';
import { useOwnDocumentSync } from '../auth/useOwnDocumentSync';

const HIDDEN_USERS_STATE: StoredStateDefinition<HiddenUsers> = {
  name: 'hiddenUsers',
  schema: hiddenUsersSchema,
  defaultValue: { hiddenUserIds: [] },
  scope: 'user',
};

/** The members whom the user blocks or is blocked by, offline too. */
export function useHiddenUserIds(): string[] {
  return useStoredState(HIDDEN_USERS_STATE).value.hiddenUserIds;
}

export function useHiddenUsersSync(): void {
  useOwnDocumentSync('visibility/hiddenUsers', HIDDEN_USERS_STATE);
}

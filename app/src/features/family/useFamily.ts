import { EMPTY_FAMILY_PROFILE, familyProfileSchema, type FamilyProfile } from '@kinroam/domain/family';
import { doc, runTransaction } from 'firebase/firestore';
import { z } from 'zod';
import { useCurrentUserStore } from '../../services/currentUser';
import { useServices } from '../../services/services';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';
import { runFirebaseRequest } from '../auth/runFirebaseRequest';
import { useOwnDocumentSync } from '../auth/useOwnDocumentSync';
import { useSession } from '../auth/useSession';

const FAMILY_PATH = 'profiles/family';

/** The server's last answer, which is `absent` before Family setup. Null until it has answered. */
const FAMILY_STATE: StoredStateDefinition<FamilyProfile | 'absent' | null> = {
  name: 'family',
  schema: familyProfileSchema.or(z.literal('absent')),
  defaultValue: null,
  scope: 'user',
};

/** The signed-in user's family, offline too. `family` is null for a guest and before Family setup. */
export function useFamily(): { family: FamilyProfile | null; isLoading: boolean } {
  const { userId } = useSession();
  const { value } = useStoredState(FAMILY_STATE);
  return { family: value === 'absent' ? null : value, isLoading: userId !== null && value === null };
}

/** Returns a function that saves `changes` and keeps the other fields. It rejects when offline. */
export function useUpdateFamily(): (changes: Partial<FamilyProfile>) => Promise<void> {
  const { firestore } = useServices();
  const { userId } = useSession();
  const { setValue } = useStoredState(FAMILY_STATE);

  return async (changes) => {
    if (userId === null) return;
    const reference = doc(firestore, 'users', userId, FAMILY_PATH);
    // The rules validate the whole profile, and another device may have changed the other fields.
    const family = await runFirebaseRequest(
      runTransaction(firestore, async (transaction) => {
        const storedFamily = (await transaction.get(reference)).data() ?? EMPTY_FAMILY_PROFILE;
        const changedFamily = familyProfileSchema.parse({ ...storedFamily, ...changes });
        transaction.set(reference, changedFamily);
        return changedFamily;
      }),
    );
    if (useCurrentUserStore.getState().userId === userId) await setValue(family);
  };
}

export function useFamilySync(): void {
  useOwnDocumentSync(FAMILY_PATH, FAMILY_STATE, 'absent');
}

import { EMPTY_FAMILY_PROFILE, familyProfileSchema, type FamilyProfile } from '@kinroam/domain/family';
import { doc, onSnapshot, runTransaction, type DocumentReference, type Firestore } from 'firebase/firestore';
import { useEffect } from 'react';
import { z } from 'zod';
import { useCurrentUserStore } from '../../services/currentUser';
import { useServices } from '../../services/services';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';
import { runFirebaseRequest } from '../auth/runFirebaseRequest';
import { useSession } from '../auth/useSession';

/** The server's last answer. The default, null, means that it has not answered yet. */
const FAMILY_STATE: StoredStateDefinition<{ family: FamilyProfile | null } | null> = {
  name: 'family',
  schema: z.object({ family: familyProfileSchema.nullable() }),
  defaultValue: null,
  scope: 'user',
};

function getFamilyReference(firestore: Firestore, userId: string): DocumentReference {
  return doc(firestore, 'users', userId, 'profiles', 'family');
}

/** The signed-in user's family, offline too. `family` is null for a guest and before Family setup. */
export function useFamily(): { family: FamilyProfile | null; isLoading: boolean } {
  const { userId } = useSession();
  const { value } = useStoredState(FAMILY_STATE);
  return { family: value?.family ?? null, isLoading: userId !== null && value === null };
}

/** Returns a function that saves `changes` and keeps the other fields. It rejects when offline. */
export function useUpdateFamily(): (changes: Partial<FamilyProfile>) => Promise<void> {
  const { firestore } = useServices();
  const { userId } = useSession();
  const { setValue } = useStoredState(FAMILY_STATE);

  return async (changes) => {
    if (userId === null) return;
    const reference = getFamilyReference(firestore, userId);
    // Unlike setDoc, a transaction fails offline and does not wait in a queue that a restart would lose.
    const family = await runFirebaseRequest(
      runTransaction(firestore, async (transaction) => {
        const storedFamily = (await transaction.get(reference)).data() ?? EMPTY_FAMILY_PROFILE;
        const changedFamily = familyProfileSchema.parse({ ...storedFamily, ...changes });
        transaction.set(reference, changedFamily);
        return changedFamily;
      }),
    );
    if (useCurrentUserStore.getState().userId === userId) await setValue({ family });
  };
}

export function useFamilySync(): void {
  const { firestore } = useServices();
  // The rules refuse the listener until the user document exists.
  const userId = useSession().user?.id;
  const { setValue } = useStoredState(FAMILY_STATE);

  useEffect(() => {
    if (userId === undefined) return;
    return onSnapshot(
      getFamilyReference(firestore, userId),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        const family = snapshot.exists() ? familyProfileSchema.parse(snapshot.data()) : null;
        setValue({ family }).catch(console.warn);
      },
      console.warn,
    );
  }, [firestore, userId, setValue]);
}

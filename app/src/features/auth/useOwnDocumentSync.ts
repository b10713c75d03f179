import { doc, onSnapshot } from 'firebase/firestore';
import { useEffect } from 'react';
import { useServices } from '../../services/services';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';
import { useSession } from './useSession';

/** Mirrors the document `users/{userId}/{path}` into stored state. An absent document gives `absentValue`. */
export function useOwnDocumentSync<Value>(
  path: string,
  definition: StoredStateDefinition<Value>,
  absentValue: Value = definition.defaultValue,
): void {
  const { firestore } = useServices();
  // The rules refuse the listener until the user document exists.
  const userId = useSession().user?.id;
  const { setValue } = useStoredState(definition);

  useEffect(() => {
    if (userId === undefined) return;
    return onSnapshot(
      doc(firestore, 'users', userId, path),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        const value = snapshot.exists() ? definition.schema.parse(snapshot.data()) : absentValue;
        setValue(value).catch(console.warn);
      },
      console.warn,
    );
  }, [firestore, userId, path, definition, absentValue, setValue]);
}

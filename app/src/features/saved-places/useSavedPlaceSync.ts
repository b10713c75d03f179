import { applySavedPlaceEdits, savedPlaceSchema, type SavedPlaceEdit } from '@kinroam/domain/savedPlaces';
import {
  collection,
  deleteDoc,
  doc,
  onSnapshot,
  setDoc,
  type CollectionReference,
  type Firestore,
} from 'firebase/firestore';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { showNotice } from '../../components/Notice';
import { useServices } from '../../services/services';
import { useStoredState } from '../../services/storedState';
import { useReportUnsyncedEdits } from '../auth/unsyncedEdits';
import { useSession } from '../auth/useSession';
import { QUEUED_EDITS_STATE, SYNCED_PLACES_STATE } from './savedPlaceState';

function getSavedPlacesCollection(firestore: Firestore, userId: string): CollectionReference {
  return collection(firestore, 'users', userId, 'savedPlaces');
}

/** Resolves to whether the server accepted the edit. Offline it stays pending, while the SDK retries. */
function sendEdit(
  firestore: Firestore,
  userId: string,
  { placeId, savedPlace }: SavedPlaceEdit,
): Promise<boolean> {
  const reference = doc(getSavedPlacesCollection(firestore, userId), placeId);
  const write = savedPlace === null ? deleteDoc(reference) : setDoc(reference, savedPlace);
  return write.then(
    () => true,
    () => false,
  );
}

function useSavedPlaceDownload(userId: string | undefined): void {
  const { firestore } = useServices();
  const { setValue: setSyncedPlaces } = useStoredState(SYNCED_PLACES_STATE);
  useEffect(() => {
    if (userId === undefined) return;
    return onSnapshot(
      getSavedPlacesCollection(firestore, userId),
      { includeMetadataChanges: true },
      ({ metadata, docs }) => {
        // An offline launch yields an empty snapshot from the cache, which must not replace the stored places.
        if (metadata.fromCache || metadata.hasPendingWrites) return;
        setSyncedPlaces(docs.map((snapshot) => savedPlaceSchema.parse(snapshot.data()))).catch(console.warn);
      },
      console.warn,
    );
  }, [firestore, userId, setSyncedPlaces]);
}

/** Sends the queued edits one at a time. An edit stays in storage until the server has answered. */
function useSavedPlaceUpload(userId: string | undefined): void {
  const { firestore } = useServices();
  const { updateValue: updateSyncedPlaces } = useStoredState(SYNCED_PLACES_STATE);
  const { value: edits, updateValue: updateEdits } = useStoredState(QUEUED_EDITS_STATE);
  const [nextEdit] = edits;
  useReportUnsyncedEdits(edits.length);

  const settleEdit = useEffectEvent((edit: SavedPlaceEdit, isAccepted: boolean) => {
    if (isAccepted)
      updateSyncedPlaces((places) => applySavedPlaceEdits(places ?? [], [edit])).catch(console.warn);
    else showNotice({ type: 'error', message: t('savedPlaces.refused') });
    updateEdits((queuedEdits) => queuedEdits.filter((queuedEdit) => queuedEdit !== edit)).catch(console.warn);
  });

  useEffect(() => {
    if (userId === undefined || nextEdit === undefined) return;
    let isCurrent = true;
    void sendEdit(firestore, userId, nextEdit).then((isAccepted) => {
      if (isCurrent) settleEdit(nextEdit, isAccepted);
    });
    return () => {
      isCurrent = false;
    };
  }, [firestore, userId, nextEdit]);
}

export function useSavedPlaceSync(): void {
  const userId = useSession().user?.id;
  useSavedPlaceDownload(userId);
  useSavedPlaceUpload(userId);
}

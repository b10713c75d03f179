import { applySavedPlaceEdits, savedPlaceSchema, type SavedPlaceEdit } from '@kinroam/domain/saved-places';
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
import { useIsOnline } from '../../services/connectivity';
import { useServices, type Services } from '../../services/services';
import { useStoredState } from '../../services/storedState';
import { useReportUnsyncedEdits } from '../auth/unsyncedEdits';
import { useSession } from '../auth/useSession';
import { verifySession } from '../auth/verifySession';
import { QUEUED_EDITS_STATE, SYNCED_PLACES_STATE } from './savedPlaceState';

function getSavedPlacesCollection(firestore: Firestore, userId: string): CollectionReference {
  return collection(firestore, 'users', userId, 'savedPlaces');
}

/**
 * Resolves to whether the server accepted the edit. Offline it stays pending, while the SDK retries.
 * Rejects when the session, rather than the edit, may have been refused.
 */
async function sendEdit(
  { firestore, callFunction }: Services,
  userId: string,
  { placeId, savedPlace }: SavedPlaceEdit,
  isNeeded: () => boolean,
): Promise<boolean> {
  const reference = doc(getSavedPlacesCollection(firestore, userId), placeId);
  try {
    await (savedPlace === null ? deleteDoc(reference) : setDoc(reference, savedPlace));
    return true;
  } catch {
    await verifySession(callFunction, isNeeded);
    return false;
  }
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

/** Sends the queued edits one at a time. An edit stays in storage until the server has accepted or refused it. */
function useSavedPlaceUpload(userId: string | undefined): void {
  const services = useServices();
  const isOnline = useIsOnline();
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
    if (userId === undefined || nextEdit === undefined || !isOnline) return;
    let isCurrent = true;
    sendEdit(services, userId, nextEdit, () => isCurrent).then((isAccepted) => {
      if (isCurrent) settleEdit(nextEdit, isAccepted);
    }, console.warn);
    return () => {
      isCurrent = false;
    };
  }, [services, userId, nextEdit, isOnline]);
}

export function useSavedPlaceSync(): void {
  const userId = useSession().user?.id;
  useSavedPlaceDownload(userId);
  useSavedPlaceUpload(userId);
}

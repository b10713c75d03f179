import { OperationError } from '@kinroam/domain/callable';
import { placeSnapshotSchema, type PlaceSnapshot } from '@kinroam/domain/places';
import {
  applySavedPlaceEdits,
  enqueueSavedPlaceEdit,
  MAX_SAVED_PLACE_COUNT,
  type SavedPlace,
  type SavedPlaceEdit,
} from '@kinroam/domain/saved-places';
import { useMemo } from 'react';
import { useUserId } from '../../services/currentUser';
import { useStoredState } from '../../services/storedState';
import { QUEUED_EDITS_STATE, SYNCED_PLACES_STATE } from './savedPlaceState';

export interface SavedPlaces {
  /** Most recently saved first, queued edits included. Empty for a guest. */
  savedPlaces: SavedPlace[];
  /** The server has not yet answered on this device. */
  isLoading: boolean;
  savePlace(place: PlaceSnapshot): Promise<void>;
  removePlace(placeId: string): Promise<void>;
}

/** Reads and writes local storage only. `useSavedPlaceSync` exchanges it with the server. */
export function useSavedPlaces(): SavedPlaces {
  const userId = useUserId();
  const { value: syncedPlaces } = useStoredState(SYNCED_PLACES_STATE);
  const { value: edits, updateValue: updateEdits } = useStoredState(QUEUED_EDITS_STATE);
  const savedPlaces = useMemo(() => applySavedPlaceEdits(syncedPlaces ?? [], edits), [syncedPlaces, edits]);

  function enqueueEdit(edit: SavedPlaceEdit): Promise<void> {
    return updateEdits((queuedEdits) => enqueueSavedPlaceEdit(queuedEdits, edit));
  }

  async function savePlace(place: PlaceSnapshot): Promise<void> {
    const otherPlaces = savedPlaces.filter((savedPlace) => savedPlace.place.id !== place.id);
    if (otherPlaces.length >= MAX_SAVED_PLACE_COUNT) {
      throw new OperationError('saved_place_limit', `At most ${MAX_SAVED_PLACE_COUNT} places can be saved.`);
    }
    // Parsing drops the extra fields of a `PlaceDetail`, which the rules would refuse.
    const savedPlace = { place: placeSnapshotSchema.parse(place), savedAt: Date.now() };
    await enqueueEdit({ placeId: place.id, savedPlace });
  }

  return {
    savedPlaces,
    isLoading: userId !== null && syncedPlaces === null,
    savePlace,
    removePlace: (placeId) => enqueueEdit({ placeId, savedPlace: null }),
  };
}

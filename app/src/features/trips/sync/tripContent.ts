import { OperationError } from '@kinroam/domain/callable';
import {
  applyTripEdit,
  getAddedPlaces,
  getTripPlaceIds,
  type TripEdit,
  type TripPlace,
  type TripPlaces,
  type TripRecord,
} from '@kinroam/domain/trips';
import type { TripContent } from './tripStorage';

/** Throws an `OperationError` when the reducer refuses `edit`. */
export function applyEditToContent(content: TripContent | null, edit: TripEdit): TripContent | null {
  const record = applyTripEdit(content?.record ?? null, edit);
  return record && { record, places: { ...getAddedPlaces([edit]), ...content?.places } };
}

/** Replays `edits` on a synced trip. An edit that no longer applies is skipped; the server will refuse it. */
export function rebaseEdits(syncedContent: TripContent | null, edits: TripEdit[]): TripContent | null {
  return edits.reduce((content, edit) => {
    try {
      return applyEditToContent(content, edit);
    } catch (error) {
      if (error instanceof OperationError) return content;
      throw error;
    }
  }, syncedContent);
}

/** Returns `storedPlaces` itself when no place was updated, so that it is not written again. */
export function mergePlaces(
  record: TripRecord,
  storedPlaces: TripPlaces,
  updatedPlaces: TripPlace[],
): TripPlaces {
  if (updatedPlaces.length === 0) return storedPlaces;
  const placeIds = getTripPlaceIds(record);
  const places = [...Object.values(storedPlaces), ...updatedPlaces];
  return Object.fromEntries(
    places.filter(({ snapshot }) => placeIds.has(snapshot.id)).map((place) => [place.snapshot.id, place]),
  );
}

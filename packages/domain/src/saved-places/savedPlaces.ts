import { z } from 'zod';
import { documentIdSchema } from '../callable';
import { placeSnapshotSchema } from '../places';
import { timestampSchema } from '../time';

export const MAX_SAVED_PLACE_COUNT = 1_000;

/** The document `users/{userId}/savedPlaces/{placeId}`. The snapshot makes it readable offline. */
export const savedPlaceSchema = z.object({ place: placeSnapshotSchema, savedAt: timestampSchema });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

/** A change that the server has not confirmed. A null `savedPlace` removes the place. */
export const savedPlaceEditSchema = z.object({
  placeId: documentIdSchema,
  savedPlace: savedPlaceSchema.nullable(),
});
export type SavedPlaceEdit = z.infer<typeof savedPlaceEditSchema>;

/** Keeps one edit per place, the latest. */
export function enqueueSavedPlaceEdit(edits: SavedPlaceEdit[], edit: SavedPlaceEdit): SavedPlaceEdit[] {
  return [...edits.filter(({ placeId }) => placeId !== edit.placeId), edit];
}

/** Returns the most recently saved place first. */
export function applySavedPlaceEdits(savedPlaces: SavedPlace[], edits: SavedPlaceEdit[]): SavedPlace[] {
  const savedPlacesById = new Map(savedPlaces.map((savedPlace) => [savedPlace.place.id, savedPlace]));
  for (const { placeId, savedPlace } of edits) {
    if (savedPlace === null) savedPlacesById.delete(placeId);
    else savedPlacesById.set(placeId, savedPlace);
  }
  return [...savedPlacesById.values()].sort((first, second) => second.savedAt - first.savedAt);
}

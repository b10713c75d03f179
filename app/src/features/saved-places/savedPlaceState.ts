import {
  savedPlaceEditSchema,
  savedPlaceSchema,
  type SavedPlace,
  type SavedPlaceEdit,
} from '@kinroam/domain/saved-places';
import { z } from 'zod';
import type { StoredStateDefinition } from '../../services/storedState';

/** The server's last answer, or null when it has not answered yet. */
export const SYNCED_PLACES_STATE: StoredStateDefinition<SavedPlace[] | null> = {
  name: 'savedPlaces',
  schema: z.array(savedPlaceSchema),
  defaultValue: null,
  scope: 'user',
};

export const QUEUED_EDITS_STATE: StoredStateDefinition<SavedPlaceEdit[]> = {
  name: 'savedPlaceEdits',
  schema: z.array(savedPlaceEditSchema),
  defaultValue: [],
  scope: 'user',
};

import { onDocumentCreated } from 'firebase-functions/firestore';
import type { FunctionGroup } from '../core/functionGroup';
import { getPlace } from './getPlace';
import { listPlaces } from './listPlaces';
import { applyPlaceIndexUpdates } from './placeIndex/applyPlaceIndexUpdates';
import { UPDATES_COLLECTION } from './placeIndex/indexDocuments';
import { queryMap } from './queryMap';

export const placeFunctions: FunctionGroup = {
  operations: [queryMap, listPlaces, getPlace],
  createEventFunctions: ({ firestore }) => ({
    // A run empties the whole queue, so a place that is queued again needs no second event, and parallel
    // runs would only conflict on the manifest.
    updatePlaceIndex: onDocumentCreated(
      {
        document: `${UPDATES_COLLECTION}/{placeId}`,
        retry: true,
        memory: '512MiB',
        concurrency: 1,
        maxInstances: 1,
        timeoutSeconds: 300,
      },
      () => applyPlaceIndexUpdates(firestore),
    ),
  }),
};

import { decodeLeaf, PointCursor } from '../src/places/placeIndex/leafCodec';
import { toPlaceRow } from '../src/places/placeIndex/placeRow';
import { buildLeaves } from '../src/places/placeIndex/quadtree';

/** A `PlaceIndex` without Firestore. Each array of `placeGroups` gets its own leaves. */
export function createMemoryIndex(placeGroups) {
  const leaves = placeGroups.flatMap((places) => [...buildLeaves(places.map(toPlaceRow), '')]);
  const documents = new Map(leaves.map(({ entry, document }) => [entry, document]));
  const createLoader = (decode) => async (entries) =>
    entries.map((entry) => ({ entry, content: decode(documents.get(entry)) }));
  return {
    leaves: [...documents.keys()],
    loadRows: createLoader(decodeLeaf),
    loadPoints: createLoader((document) => new PointCursor(document)),
  };
}

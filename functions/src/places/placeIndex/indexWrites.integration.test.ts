import { createReviewTotals, createTestPlace } from '../../../../packages/domain/test/placeFixtures';
import { setUpTestBackend } from '../../../test/testBackend';
import { getPlaceReference } from '../placeDocuments';
import { applyPlaceIndexUpdates } from './applyPlaceIndexUpdates';
import { getLeavesCollection, getUpdatesCollection } from './indexDocuments';
import { openPlaceIndex } from './openPlaceIndex';
import { toPlaceRow } from './placeRow';
import { MAX_LEAF_ROW_COUNT } from './quadtree';
import { queuePlaceIndexUpdate } from './queuePlaceIndexUpdate';
import { rebuildPlaceIndex, replacePlaceIndex } from './rebuildPlaceIndex';

const { firestore, clearFirestore } = setUpTestBackend();

async function writeAndQueue(...places) {
  const batch = firestore.batch();
  for (const place of places) {
    batch.set(getPlaceReference(firestore, place.id), place);
    queuePlaceIndexUpdate(batch, firestore, place.id);
  }
  await batch.commit();
}

async function writeAndApply(...places) {
  await writeAndQueue(...places);
  await applyPlaceIndexUpdates(firestore);
}

async function listRows(index) {
  return (await index.loadRows(index.leaves)).flatMap(({ content }) => content);
}

async function listCurrentRows() {
  return listRows(await openPlaceIndex(firestore));
}

async function countLeafDocuments() {
  return (await getLeavesCollection(firestore).select().get()).size;
}

function createSpreadPlaces(placeCount) {
  return Array.from({ length: placeCount }, (_, index) => createTestPlace({ lng: (index % 360) - 180 }));
}

beforeEach(clearFirestore);

describe('row updates', () => {
  test('the first update creates the index', async () => {
    const place = createTestPlace();
    await writeAndApply(place);
    expect(await listCurrentRows()).toEqual([toPlaceRow(place)]);
  });

  test('a changed place replaces its row', async () => {
    const place = createTestPlace();
    await writeAndApply(place);
    await writeAndApply({ ...place, reviewTotals: createReviewTotals(12, 3) });
    expect(await listCurrentRows()).toMatchObject([{ id: place.id, score: 4 }]);
  });

  test('a hidden place loses its row', async () => {
    const place = createTestPlace();
    await writeAndApply(place);
    await writeAndApply({ ...place, status: 'hidden' });
    expect(await listCurrentRows()).toEqual([]);
  });

  test('an update of a missing place leaves the queue', async () => {
    const batch = firestore.batch();
    queuePlaceIndexUpdate(batch, firestore, 'missing');
    await batch.commit();
    await applyPlaceIndexUpdates(firestore);
    expect((await getUpdatesCollection(firestore).get()).empty).toBe(true);
  });

  test('a full leaf splits', async () => {
    await replacePlaceIndex(firestore, async () => createSpreadPlaces(MAX_LEAF_ROW_COUNT).map(toPlaceRow));
    await writeAndApply(createTestPlace());
    expect(await countLeafDocuments()).toBe(2);
    expect(await listCurrentRows()).toHaveLength(MAX_LEAF_ROW_COUNT + 1);
  });

  test('one run applies a burst over several leaves and an empty cell', async () => {
    const places = createSpreadPlaces(MAX_LEAF_ROW_COUNT + 1);
    await replacePlaceIndex(firestore, async () => places.map(toPlaceRow));
    const changedPlaces = [...places.slice(0, 449), createTestPlace({ lat: -30 })];
    await writeAndApply(...changedPlaces.map((place) => ({ ...place, name: 'Renamed' })));
    const rows = await listCurrentRows();
    expect(rows).toHaveLength(places.length + 1);
    expect(rows.filter(({ name }) => name === 'Renamed')).toHaveLength(450);
  });

  test('concurrent runs end with the latest version of every place', async () => {
    const places = createSpreadPlaces(4);
    await Promise.all(
      places.map(async (place) => {
        for (const name of ['First', 'Second', 'Last']) await writeAndApply({ ...place, name });
      }),
    );
    expect((await listCurrentRows()).map(({ name }) => name)).toEqual(['Last', 'Last', 'Last', 'Last']);
    expect(await countLeafDocuments()).toBe(1);
  });

  test('an open index still reads a leaf that an update has since deleted', async () => {
    const place = createTestPlace({ name: 'Before' });
    await writeAndApply(place);
    const index = await openPlaceIndex(firestore);
    await writeAndApply({ ...place, name: 'After' });
    expect(await listRows(index)).toMatchObject([{ name: 'Before' }]);
  });
});

describe('a rebuild', () => {
  test('indexes only visible places', async () => {
    const place = createTestPlace();
    await writeAndQueue(
      place,
      createTestPlace({ status: 'hidden' }),
      createTestPlace({ status: 'pending_review' }),
    );
    expect(await rebuildPlaceIndex(firestore)).toEqual({ placeCount: 1, leafCount: 1 });
  });

  test('deletes the old leaves', async () => {
    await writeAndApply(createTestPlace());
    await rebuildPlaceIndex(firestore);
    expect(await countLeafDocuments()).toBe(1);
  });

  test('keeps an update that was applied after it read the place', async () => {
    const place = createTestPlace({ name: 'Before' });
    await replacePlaceIndex(firestore, async () => {
      await writeAndApply({ ...place, name: 'After' });
      return [toPlaceRow(place)];
    });
    expect(await listCurrentRows()).toMatchObject([{ name: 'After' }]);
  });

  test('that fails leaves the old index readable', async () => {
    await writeAndApply(createTestPlace());
    await expect(
      replacePlaceIndex(firestore, () => Promise.reject(new Error('Interrupted'))),
    ).rejects.toThrow();
    expect(await listCurrentRows()).toHaveLength(1);
  });

  test('does not overwrite one that started later', async () => {
    const earlierRebuild = replacePlaceIndex(firestore, async () => {
      await replacePlaceIndex(firestore, async () => [toPlaceRow(createTestPlace({ name: 'Later' }))]);
      return [toPlaceRow(createTestPlace({ name: 'Earlier' }))];
    });
    await expect(earlierRebuild).rejects.toThrow('superseded');
    expect(await listCurrentRows()).toMatchObject([{ name: 'Later' }]);
  });
});

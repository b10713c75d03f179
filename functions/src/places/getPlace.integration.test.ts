import { placeDetailSchema } from '@kinroam/domain/places';
import { createReviewTotals, createTestPlace } from '../../../packages/domain/test/placeFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { getPlace } from './getPlace';
import { getPlaceReference } from './placeDocuments';

const backend = setUpTestBackend();

async function storeAndGetPlace(fields, caller = null) {
  const place = createTestPlace(fields);
  await getPlaceReference(backend.firestore, place.id).set(place);
  return placeDetailSchema.parse(await backend.callOperation(caller, getPlace, { placeId: place.id }));
}

test("the schedule covers seven days from the place's own date", async () => {
  backend.clock.setTime(Date.parse('2027-01-12T03:00Z'));
  const { schedule, localDate } = await storeAndGetPlace({ openingHours: '09:00-17:00' });
  expect(localDate).toBe('2027-01-11');
  expect(Object.keys(schedule.intervalsByDate)).toHaveLength(7);
});

test('sub-scores appear with the third review', async () => {
  expect((await storeAndGetPlace({ reviewTotals: createReviewTotals(9, 2) })).subScores).toBeNull();
  const { subScores } = await storeAndGetPlace({
    reviewTotals: { ...createReviewTotals(12, 3), safetySum: 14 },
  });
  expect(subScores).toEqual({ safety: 4.7, cleanliness: 4, kidFun: 4 });
});

test.each([
  ['way/2', 'openstreetmap'],
  ['Q42', 'wikidata'],
  ['row-7', 'directory'],
])('source id %s credits %s', async (sourceId, credit) => {
  expect((await storeAndGetPlace({ sourceId })).credit).toBe(credit);
});

test('a proposed place is readable only by its creator', async () => {
  const [creator, otherMember] = [await backend.createUser(), await backend.createUser()];
  const fields = { status: 'pending_review', source: 'member', createdBy: creator.id };
  expect((await storeAndGetPlace(fields, creator)).isAwaitingApproval).toBe(true);
  await expect(storeAndGetPlace(fields, otherMember)).rejects.toMatchObject({ reason: 'not_found' });
  await expect(storeAndGetPlace(fields)).rejects.toMatchObject({ reason: 'not_found' });
});

test('a hidden place is not found', async () => {
  await expect(storeAndGetPlace({ status: 'hidden' })).rejects.toMatchObject({ reason: 'not_found' });
});

test('an unknown id is not found', async () => {
  const request = backend.callOperation(null, getPlace, { placeId: 'missing' });
  await expect(request).rejects.toMatchObject({ reason: 'not_found' });
});

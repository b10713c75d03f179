import { randomUUID } from 'node:crypto';
import { storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { getPlace } from '../places/getPlace';
import { rebuildPlaceIndex } from '../places/placeIndex/rebuildPlaceIndex';
import { findSimilarPlaces } from './findSimilarPlaces';
import { listProposedPlaces } from './listProposedPlaces';
import { proposePlace } from './proposePlace';

const { firestore, createUser, callOperation } = setUpTestBackend();

const LISTED_PLACE = { name: 'Blue Boat Playground', category: 'playground', lat: 37.77, lng: -122.48 };

function createProposal(overrides) {
  const placeId = randomUUID();
  return { ...LISTED_PLACE, placeId, name: `Garden ${placeId}`, confirmedPublicPlace: true, ...overrides };
}

let member;

beforeAll(async () => {
  await storePlace(firestore, LISTED_PLACE);
  await rebuildPlaceIndex(firestore);
});

beforeEach(async () => {
  member = await createUser();
});

test('a proposed place shows as waiting to its creator and to nobody else', async () => {
  const proposal = createProposal();

  await callOperation(member, proposePlace, proposal);

  expect(await callOperation(member, getPlace, proposal)).toMatchObject({
    isAwaitingApproval: true,
    countryCode: 'US',
  });
  await expect(callOperation(await createUser(), getPlace, proposal)).rejects.toMatchObject({
    reason: 'not_found',
  });
});

test('a retry proposes the place once', async () => {
  const proposal = createProposal();

  await callOperation(member, proposePlace, proposal);
  await callOperation(member, proposePlace, proposal);

  expect((await callOperation(member, listProposedPlaces, {})).entries).toMatchObject([
    { status: 'pending_review' },
  ]);
});

test('the duplicate check finds a nearby place of a similar name', async () => {
  const { places } = await callOperation(member, findSimilarPlaces, {
    ...LISTED_PLACE,
    name: 'blue boat',
    category: 'park',
  });

  expect(places).toMatchObject([{ name: LISTED_PLACE.name }]);
});

test('a duplicate of a listed place is refused', async () => {
  await expect(callOperation(member, proposePlace, createProposal(LISTED_PLACE))).rejects.toMatchObject({
    reason: 'place_exists',
  });
});

test('a duplicate of a waiting place is refused', async () => {
  await callOperation(await createUser(), proposePlace, createProposal({ name: 'Fern Garden' }));

  await expect(
    callOperation(member, proposePlace, createProposal({ name: 'Fern Garden' })),
  ).rejects.toMatchObject({ reason: 'place_exists' });
});

test('the id of an existing place cannot be taken over', async () => {
  const { id: placeId } = await storePlace(firestore);

  await expect(callOperation(member, proposePlace, createProposal({ placeId }))).rejects.toMatchObject({
    reason: 'place_exists',
  });
});

test.each([
  ['invalid_request', { confirmedPublicPlace: false }],
  ['place_at_sea', { lat: 30, lng: -40 }],
])('%s refuses %j', async (reason, overrides) => {
  await expect(callOperation(member, proposePlace, createProposal(overrides))).rejects.toMatchObject({
    reason,
  });
});

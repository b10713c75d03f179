import { createHomeArea, MAX_CHILD_COUNT } from '@kinroam/domain/family';
import {
  AGE_BANDS,
  AMENITIES,
  CATEGORIES,
  EMPTY_FILTERS,
  INTERESTS,
  NEEDS,
  toPlaceSnapshot,
} from '@kinroam/domain/places';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createTestPlace } from '../../packages/domain/test/placeFixtures';
import { ACTORS, isAllowed, setUpRulesTest } from './rulesHarness';

const { getClient, listAllowedOperations, testAccess } = setUpRulesTest();

const CHILD = { ageBand: '3-5', interests: ['animals'], needs: [] };
const FAMILY = {
  home: { name: 'Noe Valley', lat: 37.75, lng: -122.43 },
  children: [CHILD],
  savedFilters: null,
};
const PLACE = toPlaceSnapshot(createTestPlace({ id: 'park' }));
const SAVED_PLACE = { place: PLACE, savedAt: 1 };

function canWrite(path, data) {
  return isAllowed(setDoc(doc(getClient('owner'), path), data));
}

describe('user documents', () => {
  test.each(ACTORS)('%s reads the e-mail address of the owner only as the owner', async (actor) => {
    expect(await isAllowed(getDoc(doc(getClient(actor), 'users/owner')))).toBe(actor === 'owner');
  });

  test.each(ACTORS)('%s cannot list users', async (actor) => {
    expect(await isAllowed(getDocs(collection(getClient(actor), 'users')))).toBe(false);
  });

  test.each([
    ['owner', { role: 'moderator' }],
    ['owner', { createdAt: 0 }],
    ['pending', { memberStatus: 'active' }],
    ['suspended', { memberStatus: 'active' }],
    ['revoked', { sessionsValidAfter: 0 }],
  ])('%s cannot write %j to their own document', async (actor, changes) => {
    expect(await isAllowed(updateDoc(doc(getClient(actor), 'users', actor), changes))).toBe(false);
  });

  test.each(ACTORS)('%s cannot update or delete a pending member', async (actor) => {
    const reference = doc(getClient(actor), 'users/pending');
    expect(await isAllowed(updateDoc(reference, { memberStatus: 'active' }))).toBe(false);
    expect(await isAllowed(deleteDoc(reference))).toBe(false);
  });

  test('a new account can wait for its document but cannot create it', async () => {
    const reference = doc(getClient('newcomer'), 'users/newcomer');
    expect(await isAllowed(getDoc(reference))).toBe(true);
    expect(await isAllowed(setDoc(reference, { role: 'moderator', sessionsValidAfter: 0 }))).toBe(false);
  });

  test.each([
    ['suspended', true],
    ['revoked', false],
  ])('whether %s reads their own document is %s', async (actor, expected) => {
    expect(await isAllowed(getDoc(doc(getClient(actor), 'users', actor)))).toBe(expected);
  });
});

describe('family profiles', () => {
  const PATH = 'users/owner/profiles/family';
  testAccess(PATH, FAMILY, { owner: ['get', 'create', 'update'] });

  test.each([
    ['unregistered', ['get', 'create', 'update']],
    ['pending', ['get', 'create', 'update']],
    ['suspended', ['get']],
    ['revoked', []],
  ])('%s may %j their own family', async (actor, expected) => {
    expect(await listAllowedOperations(actor, `users/${actor}/profiles/family`, FAMILY)).toEqual(expected);
  });

  test.each(['profiles', 'savedPlaces'])('a moderator cannot query %s across users', async (name) => {
    expect(await isAllowed(getDocs(collectionGroup(getClient('moderator'), name)))).toBe(false);
  });

  test('the largest profile that the domain allows is accepted', async () => {
    const lists = { interests: [...INTERESTS], needs: [...NEEDS] };
    const children = Array.from({ length: MAX_CHILD_COUNT }, (_, index) => ({
      ageBand: AGE_BANDS[index % AGE_BANDS.length],
      ...lists,
    }));
    const savedFilters = {
      ...EMPTY_FILTERS,
      ...lists,
      categories: [...CATEGORIES],
      ageBands: [...AGE_BANDS],
      minScore: 4.5,
    };
    const home = createHomeArea({ lat: -33.8688, lng: 151.2093 }, '東'.repeat(200));
    expect(await canWrite(PATH, { home, children, savedFilters })).toBe(true);
  });

  test.each([
    [0, 0],
    [-0.001, 179.999],
    [51.5072, -0.1276],
    [1.1349, 103.8198],
  ])('a home rounded from %d, %d is accepted', async (lat, lng) => {
    expect(await canWrite(PATH, { ...FAMILY, home: createHomeArea({ lat, lng }, null) })).toBe(true);
  });

  test.each(
    Object.entries({
      'a named child': { children: [{ ...CHILD, name: 'Mia' }] },
      'a named last child': {
        children: [...Array(MAX_CHILD_COUNT - 1).fill(CHILD), { ...CHILD, name: 'Mia' }],
      },
      'a birthdate as the age band': { children: [{ ...CHILD, ageBand: '2021-04-01' }] },
      'free text as a need': { children: [{ ...CHILD, needs: ['anything'] }] },
      'too many children': { children: Array(MAX_CHILD_COUNT + 1).fill(CHILD) },
      'an exact home': { home: { name: null, lat: 37.75121, lng: -122.43 } },
      'a long home name': { home: { ...FAMILY.home, name: 'x'.repeat(121) } },
      'an unknown category': { savedFilters: { ...EMPTY_FILTERS, categories: ['casino'] } },
      'a role': { role: 'moderator' },
    }),
  )('%s is refused', async (_description, changes) => {
    expect(await canWrite(PATH, { ...FAMILY, ...changes })).toBe(false);
  });
});

describe('saved places', () => {
  const PATH = 'users/owner/savedPlaces/park';
  testAccess(PATH, SAVED_PLACE, { owner: ['get', 'list', 'create', 'update', 'delete'] });

  test('a suspended member only reads their own', async () => {
    expect(await listAllowedOperations('suspended', 'users/suspended/savedPlaces/park', SAVED_PLACE)).toEqual(
      ['get', 'list'],
    );
  });

  test('a revoked session has no access to its own', async () => {
    expect(await listAllowedOperations('revoked', 'users/revoked/savedPlaces/park', SAVED_PLACE)).toEqual([]);
  });

  test.each([
    { amenities: [...AMENITIES], absentAmenities: [...AMENITIES], score: 4.5 },
    { cover: { source: 'member', photoId: 'photo' } },
    { cover: { source: 'directory', url: 'https://photos.test/park.jpg' } },
  ])('a place with %j is accepted', async (changes) => {
    expect(await canWrite(PATH, { ...SAVED_PLACE, place: { ...PLACE, ...changes } })).toBe(true);
  });

  test.each([{ id: 'zoo' }, { name: 'x'.repeat(121) }, { lat: 91 }, { note: 'extra' }])(
    'a place with %j is refused',
    async (changes) => {
      expect(await canWrite(PATH, { ...SAVED_PLACE, place: { ...PLACE, ...changes } })).toBe(false);
    },
  );
});

describe('documents that only Functions write', () => {
  const OWNER_READS = { owner: ['get', 'list'] };
  testAccess('users/owner/trips/trip', { title: 'Half-term' }, OWNER_READS);
  testAccess('users/owner/amenityVotes/park', { placeId: 'park' }, OWNER_READS);
  testAccess(
    'publicProfiles/owner',
    { displayName: 'Two Wheels' },
    { owner: ['get'], other: ['get'], pending: ['get'], suspended: ['get'], moderator: ['get'] },
  );
});

describe('collections that no client reads or writes', () => {
  test.each([
    'places',
    'placeIndex',
    'placeIndexLeaves',
    'placeIndexUpdates',
    'placeIndexReplays',
    'regionPrefixes',
    'cityCells',
    'signInLinks',
    'rateCounters',
    'accountDeletions',
    'photoBytes',
  ])('%s', async (name) => {
    for (const actor of ['guest', 'owner', 'suspended', 'moderator']) {
      expect(await listAllowedOperations(actor, `${name}/owner`, { ownerId: 'owner' })).toEqual([]);
    }
  });
});

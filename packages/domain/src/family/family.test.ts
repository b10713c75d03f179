import fc from 'fast-check';
import {
  applyFamilyToFilters,
  createHomeArea,
  EMPTY_FAMILY_PROFILE,
  getNextSetupStep,
  listSuitedChildren,
} from '.';
import { getDistanceMeters } from '../geo';
import { EMPTY_FILTERS } from '../places';

const family = {
  ...EMPTY_FAMILY_PROFILE,
  children: [
    { ageBand: '6-9', interests: ['science', 'animals'], needs: ['quiet_space'] },
    { ageBand: '0-2', interests: ['animals'], needs: ['changing_table'] },
  ],
};

describe('createHomeArea', () => {
  test('keeps two decimals', () => {
    expect(createHomeArea({ lat: 37.76941, lng: -122.44673 }, null)).toEqual({
      lat: 37.77,
      lng: -122.45,
      name: null,
    });
  });

  test('stays within 800 m of the position', () => {
    const createDegrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: createDegrees(90), lng: createDegrees(180) }), (position) => {
        expect(getDistanceMeters(position, createHomeArea(position, null))).toBeLessThan(800);
      }),
    );
  });
});

describe('applyFamilyToFilters', () => {
  test('selects the union of the children’s age bands, needs and interests', () => {
    expect(applyFamilyToFilters(EMPTY_FILTERS, family)).toMatchObject({
      ageBands: ['0-2', '6-9'],
      needs: ['changing_table', 'quiet_space'],
      interests: ['animals', 'science'],
    });
  });

  test('keeps the other filters', () => {
    const otherFilters = { categories: ['museum'], minScore: 4, isOpenNow: true };
    expect(applyFamilyToFilters({ ...EMPTY_FILTERS, ...otherFilters }, family)).toMatchObject(otherFilters);
  });
});

test('listSuitedChildren returns the children in the age bands of the place', () => {
  expect(listSuitedChildren(family, ['3-5', '6-9'])).toEqual([family.children[0]]);
});

test.each([
  ['name', { displayName: null, memberStatus: null }, null],
  ['home', { displayName: 'Ana', memberStatus: null }, null],
  ['children', { displayName: 'Ana', memberStatus: null }, EMPTY_FAMILY_PROFILE],
  ['rules', { displayName: 'Ana', memberStatus: null }, family],
  [null, { displayName: 'Ana', memberStatus: 'pending' }, family],
])('getNextSetupStep resumes at %s', (expectedStep, user, storedFamily) => {
  expect(getNextSetupStep(user, storedFamily)).toBe(expectedStep);
});

import fc from 'fast-check';
import {
  getPlaceSearchFields,
  getQuerySearchKey,
  getSearchWords,
  MAX_PLACE_SEARCH_KEYS,
  normalizeSearchText,
  selectNearestCity,
} from '.';

const MUSEUM = {
  sourceId: 'way/1',
  name: 'Natural History Museum',
  isNameGenerated: false,
  alternateNames: [],
  category: 'museum',
  locality: 'London',
  description: '',
};

function listKeys(place) {
  return Object.keys(getPlaceSearchFields(place).searchRanks);
}

function getKey(query) {
  return getQuerySearchKey(getSearchWords(query));
}

describe('normalizeSearchText', () => {
  test.each([
    ['MÜNCHEN', 'munchen'],
    ['  San Francisco,   CA ', 'san francisco ca'],
    ['Children’s Quarter', 'childrens quarter'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['Gießen', 'giessen'],
    ['Москва', 'москва'],
    ['東京', '東京'],
  ])('folds %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const normalizedText = normalizeSearchText(text);
        expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
      }),
    );
  });
});

describe('getSearchWords', () => {
  test('omits stop words', () => {
    expect(getSearchWords('The Museum of London')).toEqual(['museum', 'london']);
  });

  test('keeps stop words when the text has no other word', () => {
    expect(getSearchWords('LA')).toEqual(['la']);
  });
});

describe('getPlaceSearchFields', () => {
  test.each(['nat', 'history', 'museum natural', 'natural hist', 'natural history museum london'])(
    'includes the key of the query "%s"',
    (query) => {
      expect(listKeys(MUSEUM)).toContain(getKey(query));
    },
  );

  test('includes the key of any selection of the words of a name, in any order', () => {
    const words = fc.uniqueArray(fc.stringMatching(/^[a-z]{4,12}$/), { minLength: 1, maxLength: 6 });
    const nameAndQuery = words.chain((nameWords) =>
      fc.tuple(fc.constant(nameWords), fc.shuffledSubarray(nameWords, { minLength: 1 })),
    );
    fc.assert(
      fc.property(nameAndQuery, ([nameWords, queryWords]) => {
        const searchKeys = listKeys({ ...MUSEUM, name: nameWords.join(' ') });
        expect(searchKeys).toContain(getKey(queryWords.join(' ')));
      }),
    );
  });

  test('bounds the key count of a place with many names', () => {
    const alternateNames = Array.from({ length: 300 }, (_, index) => `${index}a ${index}b ${index}c`);
    const searchKeys = listKeys({ ...MUSEUM, alternateNames });
    expect(searchKeys).toHaveLength(MAX_PLACE_SEARCH_KEYS);
  });

  test('gives a generated name no keys', () => {
    expect(listKeys({ ...MUSEUM, isNameGenerated: true })).toEqual([]);
  });
});

describe('selectNearestCity', () => {
  const metropolis = { lat: 51.5, lng: 0, population: 9_000_000 };
  const town = { lat: 51.9, lng: 0, population: 20_000 };
  const suburb = { lat: 51.55, lng: 0, population: 20_000 };

  test('prefers the metropolis to a suburb inside it', () => {
    expect(selectNearestCity([suburb, metropolis], suburb)).toBe(metropolis);
  });

  test('selects a town beyond the edge of the metropolis', () => {
    expect(selectNearestCity([metropolis, town], town)).toBe(town);
  });
});

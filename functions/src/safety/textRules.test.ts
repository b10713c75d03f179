import { containsLink, containsListedWord, normalizeText } from './textRules';

test.each([
  'see https://example.com/offer',
  'visit example.com today',
  'DEALS.EXAMPLE.XYZ',
  'ｅｘａｍｐｌｅ．ｃｏｍ',
  'example\u200b.com',
  'go to 203.0.113.9/offer',
])('"%s" contains a link', (text) => {
  expect(containsLink(normalizeText(text))).toBe(true);
});

test.each(['Open 9.30 to 17.00, e.g. on Sundays.', 'St. Mary’s is 2.5 km away.'])(
  '"%s" contains no link',
  (text) => {
    expect(containsLink(normalizeText(text))).toBe(false);
  },
);

test.each(['what a sh1t post', 'Earn  money from HOME'])('"%s" contains a listed word', (text) => {
  expect(containsListedWord(normalizeText(text))).toBe(true);
});

test.each([
  'The cockatoos, the peacock and a blue tit were the highlight.',
  'She sat in the cockpit, then we had cucumber and grapes on the grass.',
  'A classic Dickens museum near Scunthorpe, Essex, by the canal.',
  'The assistant found a therapist; the title of the class was Analysis.',
])('"%s" contains no listed word', (text) => {
  expect(containsListedWord(normalizeText(text))).toBe(false);
});

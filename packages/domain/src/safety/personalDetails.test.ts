import fc from 'fast-check';
import { findPersonalDetails } from '.';

test.each([
  ['Call me on (415) 555-0134', 'phone'],
  ['+44 7700 900123 is best', 'phone'],
  ['06.12.34.56.78', 'phone'],
  ['Write to Jo.Parent@example.co.uk', 'email'],
  ['We live at 42 Elm Street', 'address'],
  ['1200 golden gate ave', 'address'],
  ['Wir wohnen Hauptstraße 12', 'address'],
  ['12 rue des Lilas', 'address'],
  ['Calle de Alcalá 45', 'address'],
])('"%s" contains a %s', (text, expected) => {
  expect(findPersonalDetails(text)).toEqual([expected]);
});

test.each([
  'We went on 2027-01-10 and again on 14/01/2027.',
  'Open 09.30-17.00, built 1998-2001.',
  'It is a 10 minute drive with 2 kids on the way.',
  'Ages 3-5, tickets 12.50, meet @ the gate.',
])('"%s" contains no personal detail', (text) => {
  expect(findPersonalDetails(text)).toEqual([]);
});

test('an e-mail address is found in any surrounding text', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (prefix, suffix) => {
      expect(findPersonalDetails(`${prefix} jo@example.org ${suffix}`)).toContain('email');
    }),
  );
});

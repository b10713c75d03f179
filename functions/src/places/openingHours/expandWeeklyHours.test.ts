import { addDays } from '@kinroam/domain/time';
import fc from 'fast-check';
import { expandOpeningHours } from './expandOpeningHours';
import { expandWeeklyHours } from './expandWeeklyHours';

const MONDAY = '2030-06-10';
const TIMES = ['00:00', '08:30', '12:00', '13:15', '18:00', '24:00'];

const weekday = fc.constantFrom('Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su');
const joinList = (item, separator, maxLength) =>
  fc.array(item, { minLength: 1, maxLength }).map((items) => items.join(separator));
const timeRanges = fc.subarray(TIMES, { minLength: 2 }).map((times) =>
  times
    .join('-')
    .match(/[\d:]{5}-[\d:]{5}/g)
    .join(','),
);
const rule = fc
  .tuple(
    joinList(joinList(weekday, '-', 2), ',', 3),
    fc.oneof(timeRanges, timeRanges, fc.constantFrom('off', 'closed')),
  )
  .map((parts) => parts.join(' '));

test('plain weekly hours expand as the opening_hours library expands them', () => {
  fc.assert(
    fc.property(joinList(rule, '; ', 4), fc.nat(6), (openingHours, dayIndex) => {
      const localDate = addDays(MONDAY, dayIndex);
      // The rule for another date makes the value one that only the library reads.
      const expected = expandOpeningHours(`${openingHours}; Dec 25 off`, '', localDate);
      expect(expandWeeklyHours(openingHours, localDate)).toEqual(expected);
    }),
  );
});

test.each([
  'Mo-Su 18:00-02:00',
  'Mo-Su 09:00-12:00,12:00-17:00',
  'Mo-Su 09:00-25:00',
  'Mo-Su 09:00-17:00; PH off',
  'Mo-Fr 09:00-17:00, Sa 10:00-12:00',
  'Apr-Sep Mo 09:00-17:00',
  '24/7',
  '',
])('"%s" is left to the library', (openingHours) => {
  expect(expandWeeklyHours(openingHours, MONDAY)).toBeNull();
});

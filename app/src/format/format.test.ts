import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinroam/domain/time';
import * as Localization from 'expo-localization';
import { formatAgeBands } from './ageBands';
import {
  formatLocalDate,
  formatLocalDateRange,
  formatLocalHour,
  formatLocalTime,
  formatRelativeTime,
  formatRetryTime,
} from './dates';
import { formatList } from './lists';
import { formatDistance, formatDuration } from './numbers';

const NOW = new Date(2027, 5, 14, 12, 0).getTime();

function setLocale({ languageTag = 'en-GB', measurementSystem = 'metric', uses24hourClock = true } = {}) {
  jest.spyOn(Localization, 'getLocales').mockReturnValue([{ languageTag, measurementSystem }]);
  jest.spyOn(Localization, 'getCalendars').mockReturnValue([{ uses24hourClock }]);
}

beforeEach(() => setLocale());

test.each([
  [0, 'metric', '10 m'],
  [347, 'metric', '350 m'],
  [996, 'metric', '1.0 km'],
  [9_970, 'metric', '10 km'],
  [91, 'us', '300 ft'],
  [1_200, 'uk', '0.7 mi'],
])('%d metres in the %s system is %s', (meters, measurementSystem, expected) => {
  setLocale({ measurementSystem });
  expect(formatDistance(meters)).toBe(expected);
});

test('a distance uses the decimal separator of the locale', () => {
  setLocale({ languageTag: 'de-DE' });
  expect(formatDistance(1_200)).toBe('1,2 km');
});

test.each([
  [9, '9 min'],
  [59.7, '1 h'],
  [80, '1 h 20 min'],
])('%d minutes is %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['en-US', false, '12:30 AM', '12 AM'],
  ['en-US', true, '00:30', '00'],
  ['en-GB', false, '12:30 AM', '12 AM'],
])('half past midnight in %s with uses24hourClock %s is %s', (languageTag, uses24hourClock, time, hour) => {
  setLocale({ languageTag, uses24hourClock });
  expect([formatLocalTime('00:30'), formatLocalHour(0)]).toEqual([time, hour]);
});

test('dates of one style and language share a formatter', () => {
  setLocale({ languageTag: 'en-NZ' });
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  ['2027-06-14', '2027-06-15'].forEach((localDate) => formatLocalDate(localDate));
  expect(constructorSpy).toHaveBeenCalledTimes(1);
  constructorSpy.mockRestore();
});

test.each([
  ['2027-06-14', '2027-06-14', '14 Jun'],
  ['2027-06-14', '2027-06-18', '14 Jun – 18 Jun'],
  ['2028-06-14', '2028-06-18', '14 Jun – 18 Jun 2028'],
  ['2027-12-30', '2028-01-01', '30 Dec 2027 – 1 Jan 2028'],
])('the range from %s to %s is %s', (startDate, endDate, expected) => {
  expect(formatLocalDateRange(startDate, endDate, NOW)).toBe(expected);
});

test.each([
  [-HOUR_MS, 'Just now'],
  [5 * MINUTE_MS, '5 min ago'],
  [DAY_MS, '1 day ago'],
  [8 * DAY_MS, '6 Jun'],
])('an age of %d ms is %s', (ageMs, expected) => {
  expect(formatRelativeTime(NOW - ageMs, NOW)).toBe(expected);
});

test.each([
  [null, 'shortly'],
  [NOW + 1_000, 'shortly'],
  [NOW + 2 * HOUR_MS + 1, 'at 14:01'],
  [NOW + 21 * HOUR_MS, 'tomorrow at 09:00'],
  [NOW + 3 * DAY_MS, 'on 17 Jun at 12:00'],
])('a retry at %s is %s', (retryAt, expected) => {
  expect(formatRetryTime(retryAt, NOW)).toBe(expected);
});

test.each([
  [[], ''],
  [['6-9', '3-5'], 'Ages 3–9'],
  [['0-2', '10-12', '13+'], 'Ages 0–2, 10+'],
  [['13+'], 'Ages 13+'],
  [['0-2', '3-5', '6-9', '10-12', '13+'], 'All ages'],
])('the age bands %j are %j', (ageBands, expected) => {
  expect(formatAgeBands(ageBands)).toBe(expected);
});

test('a list joins its last item with "and"', () => {
  expect(formatList(['a', 'b', 'c'])).toBe('a, b and c');
});

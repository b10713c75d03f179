import fc from 'fast-check';
import { addDays, countDaysBetween, MINUTES_PER_DAY, toLocalTime, toMinuteOfDay } from '.';

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -2000, max: 2000 }), (dayCount) => {
      expect(countDaysBetween('2027-03-14', addDays('2027-03-14', dayCount))).toBe(dayCount);
    }),
  );
});

test('toMinuteOfDay inverts toLocalTime', () => {
  fc.assert(
    fc.property(fc.nat(MINUTES_PER_DAY - 1), (minuteOfDay) => {
      expect(toMinuteOfDay(toLocalTime(minuteOfDay))).toBe(minuteOfDay);
    }),
  );
});

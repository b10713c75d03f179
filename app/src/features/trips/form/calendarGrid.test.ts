import { getMonthStart, listMonthWeeks } from './calendarGrid';

test.each([
  ['2030-01-31', 1, '2030-02-01'],
  ['2030-01-15', -1, '2029-12-01'],
])('from %s, %i months on starts at %s', (localDate, monthCount, expectedDate) => {
  expect(getMonthStart(localDate, monthCount)).toBe(expectedDate);
});

test.each([
  ['2027-02-01', 1, '2027-02-01', '2027-02-28'],
  ['2027-02-01', 0, '2027-01-31', '2027-03-06'],
  ['2030-06-01', 0, '2030-05-26', '2030-07-06'],
])(
  'the month of %s with first weekday %i runs from %s to %s',
  (monthStart, firstWeekday, ...expectedDates) => {
    const dates = listMonthWeeks(monthStart, firstWeekday).flat();
    expect([dates[0], dates.at(-1)]).toEqual(expectedDates);
  },
);

import { getMonthStart, listMonthWeeks } from '@kinroam/app/src/features/trips/form/calendarGrid';
import { createIcsFile } from '@kinroam/domain/exports';
import { getTodayIndex, listTripDates, shiftTripDates } from '@kinroam/domain/trips';
import { applyTestChanges, createTestTrip, toTestId } from '../../packages/domain/test/tripFixtures';

// Run by tripTimeZones.test.ts, because Jest cannot change the time zone of its own process.

const { trip } = applyTestChanges(
  createTestTrip([0, 1], { startDate: '2027-03-13', endDate: '2027-04-11' }),
  [{ type: 'setStopTime', stopId: toTestId(1), plannedTime: '02:30' }],
);

console.log(
  JSON.stringify({
    offsetMinutes: [trip.startDate, trip.endDate].map((date) => -new Date(date).getTimezoneOffset()),
    uniqueDateCount: new Set(listTripDates(trip)).size,
    lastDayIndex: getTodayIndex(trip, '2027-04-11'),
    duplicateDates: shiftTripDates(trip, '2027-10-20'),
    stopStart: createIcsFile(trip, 0).content.match(/DTSTART:(.*)/)[1],
    thirdWeek: listMonthWeeks(getMonthStart('2027-01-31', 2), 0)[2],
  }),
);

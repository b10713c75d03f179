import { isOpen, openingScheduleSchema } from '@kinroam/domain/places';
import fc from 'fast-check';
import { createTestPlace } from '../../../../packages/domain/test/placeFixtures';
import { getOpeningRule } from './openingRule';
import { getOpeningSchedule, getOpenState, isOpenAt } from './openingSchedule';

const NEW_YORK = { lat: 40.78, lng: -73.97, timeZone: 'America/New_York', countryCode: 'US' };
const TROMSO = { lat: 69.65, lng: 18.96, timeZone: 'Europe/Oslo', countryCode: 'NO' };

function getStateAt(fields, instant) {
  return getOpenState(getOpeningRule(createTestPlace(fields)), Date.parse(instant));
}

function getIntervalsOn(fields, localDate) {
  return getOpeningSchedule(createTestPlace(fields), localDate, 1)?.intervalsByDate[localDate];
}

describe('opening hours', () => {
  const museum = { ...NEW_YORK, category: 'museum', openingHours: '09:00-17:00' };

  test('a New York museum open 09:00 to 17:00 is open at 19:00 in London in January', () => {
    expect(getStateAt(museum, '2027-01-12T19:00Z')).toEqual({ status: 'open', changesAt: '17:00' });
  });

  test('the local time follows daylight saving', () => {
    expect(getStateAt(museum, '2027-01-12T13:30Z').status).toBe('closed');
    expect(getStateAt(museum, '2027-07-12T13:30Z').status).toBe('open');
  });

  test('the weekday is that of the place', () => {
    const place = { timeZone: 'Pacific/Auckland', openingHours: 'Mo 09:00-17:00' };
    expect(getStateAt(place, '2027-01-10T21:00Z').status).toBe('open');
  });

  test('hours past midnight continue on the next date', () => {
    expect(getIntervalsOn({ openingHours: 'Mo 18:00-02:00' }, '2027-01-12')).toEqual([
      { start: 0, end: 120 },
    ]);
  });

  test("public holidays are those of the place's country", () => {
    const openingHours = '09:00-17:00; PH off';
    expect(getIntervalsOn({ openingHours, countryCode: 'FR' }, '2027-07-14')).toEqual([]);
    expect(getIntervalsOn({ openingHours, countryCode: 'DE' }, '2027-07-14')).toHaveLength(1);
  });

  test.each(['Tu 09:00-17:00; PH off', 'Tu,PH 09:00-17:00', 'PH,Tu 09:00-17:00', 'PH off; Tu 09:00-17:00'])(
    '%j keeps its ordinary days in a country without holiday dates',
    (openingHours) => {
      jest.spyOn(console, 'error').mockImplementation(() => undefined);
      expect(getIntervalsOn({ openingHours, countryCode: 'BO' }, '2027-01-12')).toEqual([
        { start: 540, end: 1020 },
      ]);
    },
  );

  test.each(['DE', 'AT'])(
    'hours that depend on school holidays are unknown in %s, with no log',
    (countryCode) => {
      const logError = jest.spyOn(console, 'error').mockClear();
      const openingHours = 'Mo-Fr 14:00-18:00; SH 09:00-18:00';
      expect(getIntervalsOn({ openingHours, countryCode }, '2027-07-20')).toBeUndefined();
      expect(logError).not.toHaveBeenCalled();
    },
  );

  test("a sun event with an offset is in the place's time zone", () => {
    const [{ end }] = getIntervalsOn({ ...NEW_YORK, openingHours: '08:00-(sunset-01:00)' }, '2027-01-12');
    expect(Math.abs(end - (15 * 60 + 49))).toBeLessThan(5);
  });

  test.each(['ask inside', '"by appointment"', '99:00-17:00', ''])(
    'hours of %j are unknown',
    (openingHours) => {
      expect(getStateAt({ ...museum, openingHours }, '2027-01-12T19:00Z').status).toBe('unknown');
    },
  );

  test('any combination of tokens gives a valid schedule or none', () => {
    const tokens = [
      'Mo-Fr',
      'PH',
      'Jan',
      'off',
      '09:00-17:00',
      '22:00-03:00',
      '10:00+',
      'dawn-dusk',
      ';',
      ',',
      '||',
    ];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...tokens)), (parts) => {
        const schedule = getOpeningSchedule(
          createTestPlace({ openingHours: parts.join(' ') }),
          '2027-01-11',
          3,
        );
        expect(openingScheduleSchema.nullable().safeParse(schedule).success).toBe(true);
      }),
    );
  });
});

describe('the daylight rule', () => {
  test('a playground without hours is open in daylight', () => {
    expect(getStateAt(NEW_YORK, '2027-01-12T19:00Z').status).toBe('daylight');
  });

  test('after dark it is unknown', () => {
    expect(getStateAt(NEW_YORK, '2027-01-12T23:00Z').status).toBe('unknown');
  });

  test('it does not apply to a museum', () => {
    expect(getStateAt({ ...NEW_YORK, category: 'museum' }, '2027-01-12T19:00Z').status).toBe('unknown');
  });

  test('polar day lasts all day, and polar night has no interval', () => {
    expect(getIntervalsOn(TROMSO, '2027-06-21')).toEqual([{ start: 0, end: 1440 }]);
    expect(getIntervalsOn(TROMSO, '2027-12-21')).toEqual([]);
  });
});

test('isOpenAt agrees with getOpenState', () => {
  const rules = [null, '24/7', 'Mo-Fr 09:00-17:00', '22:00-02:00', 'sunrise-sunset', 'ask'].flatMap(
    (openingHours) =>
      [NEW_YORK, TROMSO].map((location) =>
        getOpeningRule(createTestPlace({ ...location, category: 'park', openingHours })),
      ),
  );
  const timestamps = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  fc.assert(
    fc.property(fc.constantFrom(...rules), timestamps, (rule, timestamp) => {
      expect(isOpenAt(rule, timestamp)).toBe(isOpen(getOpenState(rule, timestamp)));
    }),
  );
});

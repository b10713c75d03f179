import fc from 'fast-check';
import {
  candidatesArbitrary,
  createCandidate,
  createChild,
  createRequest,
  FIRST_DATE,
  requestArbitrary,
} from '../../test/plannerFixtures';
import { toMinuteOfDay } from '../time';
import { estimateTravelLeg, MAX_STOPS_PER_DAY } from '../trips';
import { checkDay, generateItineraryContract, hasFewPlaces, listStopAlternatives, planItinerary } from '.';
import { VISIT_MINUTES } from './estimates';

const BEFORE_TRIP = { localDate: '2030-01-01', minuteOfDay: 0 };

function assertForEveryPlan(assertPlan) {
  fc.assert(
    fc.property(candidatesArbitrary, requestArbitrary, (candidates, request) => {
      const days = planItinerary(candidates, request, BEFORE_TRIP);
      assertPlan({ days, candidates, request, stops: days.flatMap((day) => day.stops) });
    }),
    { numRuns: 25 },
  );
}

function getVisit({ place, plannedTime }) {
  return {
    start: toMinuteOfDay(plannedTime),
    end: toMinuteOfDay(plannedTime) + VISIT_MINUTES[place.category],
  };
}

function planCategories(candidates, overrides) {
  return planItinerary(candidates, createRequest(overrides), BEFORE_TRIP).map(({ stops }) =>
    stops.map(({ place }) => place.category),
  );
}

describe('every plan', () => {
  it('respects the trip limits and the contract', () => {
    assertForEveryPlan(({ days, stops, request }) => {
      expect(days.map(({ date }) => date)).toEqual(request.dates);
      expect(Math.max(...days.map((day) => day.stops.length))).toBeLessThanOrEqual(MAX_STOPS_PER_DAY);
      expect(stops.length).toBeLessThanOrEqual(request.maxStopCount);
      expect(generateItineraryContract.response.safeParse({ days }).success).toBe(true);
    });
  });

  it('has no visit during the nap', () => {
    assertForEveryPlan(
      ({
        stops,
        request: {
          settings: { napWindow },
        },
      }) => {
        const overlappingVisits = stops
          .map(getVisit)
          .filter(
            ({ start, end }) =>
              napWindow && start < toMinuteOfDay(napWindow.end) && end > toMinuteOfDay(napWindow.start),
          );
        expect(overlappingVisits).toEqual([]);
      },
    );
  });

  it('keeps each whole visit within known hours', () => {
    assertForEveryPlan(({ days, candidates }) => {
      for (const { date, stops } of days) {
        for (const stop of stops) {
          const visit = getVisit(stop);
          const intervals = candidates.find(({ place }) => place === stop.place).getSchedule(date)
            ?.intervalsByDate[date];
          expect(intervals?.some(({ start, end }) => start <= visit.start && visit.end <= end)).not.toBe(
            false,
          );
        }
      }
    });
  });

  it('repeats no place and no name', () => {
    assertForEveryPlan(({ stops }) => {
      expect(new Set(stops.map(({ place }) => place.id)).size).toBe(stops.length);
      expect(new Set(stops.map(({ place }) => place.name)).size).toBe(stops.length);
    });
  });

  it('leaves time to travel between stops', () => {
    assertForEveryPlan(({ days, request }) => {
      for (const { stops } of days) {
        stops.slice(1).forEach((stop, index) => {
          const leg = estimateTravelLeg(stops[index].place, stop.place, request.settings.travelMode);
          expect(getVisit(stop).start).toBeGreaterThanOrEqual(
            getVisit(stops[index]).end + leg.durationMinutes,
          );
        });
      }
    });
  });

  it('passes the day checks', () => {
    assertForEveryPlan(({ days, request }) => {
      expect(days.flatMap(({ date, stops }) => checkDay(stops, { ...request, date }).flat())).toEqual([]);
    });
  });

  it('still passes the day checks after a swap', () => {
    assertForEveryPlan(({ days: [day], candidates, request }) => {
      const alternatives = day.stops.flatMap((_, stopIndex) =>
        listStopAlternatives(candidates, { ...request, day, stopIndex }),
      );
      expect(alternatives.flatMap(({ date, stops }) => checkDay(stops, { ...request, date }).flat())).toEqual(
        [],
      );
    });
  });

  it('is deterministic', () => {
    assertForEveryPlan(({ days, candidates, request }) =>
      expect(planItinerary(candidates, request, BEFORE_TRIP)).toEqual(days),
    );
  });
});

describe('a planned day', () => {
  const museum = createCandidate(1, 'museum', 0);
  const park = createCandidate(2, 'park', 100, { name: 'Dolores Park' });
  const playground = createCandidate(3, 'playground', 300);
  const restaurant = createCandidate(4, 'restaurant', 400);

  it('has a playground after a museum, then lunch', () => {
    expect(planCategories([park, playground, restaurant, museum])).toEqual([
      ['museum', 'playground', 'restaurant', 'park'],
    ]);
  });

  it('has lunch before a nap that starts at 13:00', () => {
    const settings = { napWindow: { start: '13:00', end: '14:30' } };
    const [{ stops }] = planItinerary(
      [park, playground, restaurant, museum],
      createRequest({ settings }),
      BEFORE_TRIP,
    );
    expect(stops.find(({ place }) => place.category === 'restaurant').plannedTime).toBe('12:00');
  });

  it('prefers a further lunch to ice cream', () => {
    const iceCream = createCandidate(5, 'restaurant', 10, { name: 'Heladería Sol' });
    const [{ stops }] = planItinerary([museum, iceCream, restaurant], createRequest(), BEFORE_TRIP);
    expect(stops.map(({ place }) => place)).toEqual([museum.place, restaurant.place]);
  });

  it('has a stop for each child, even a further and worse one', () => {
    const attraction = createCandidate(5, 'attraction', 20, { score: 0.9 });
    const secondMuseum = createCandidate(6, 'museum', 200, { score: 0.9 });
    const distantPlayground = createCandidate(7, 'playground', 900, { score: 0.3 });
    const overrides = { children: [createChild('0-2'), createChild('13+')], settings: { pace: 'relaxed' } };
    expect(planCategories([attraction, secondMuseum, distantPlayground], overrides)[0]).toContain(
      'playground',
    );
  });

  it('never goes from one playground straight to another', () => {
    expect(planCategories([playground, createCandidate(5, 'playground', 600)])).toEqual([['playground']]);
  });

  it('omits a museum with unknown hours on a Monday', () => {
    expect(planCategories([museum], { dates: ['2030-06-10'] })).toEqual([[]]);
  });

  it('omits a pool that may be outdoors in winter', () => {
    const dates = ['2030-01-15', '2030-07-16'];
    expect(planCategories([createCandidate(5, 'swimming', 0)], { dates })).toEqual([[], ['swimming']]);
  });

  it('treats a zoo and its aquarium as one place', () => {
    const candidates = [createCandidate(5, 'zoo', 0), createCandidate(6, 'aquarium', 300)];
    expect(planCategories(candidates, { dayCount: 2 })).toEqual([['zoo'], []]);
  });

  it('treats a museum and the aquarium inside it as one place', () => {
    const candidates = [museum, createCandidate(5, 'aquarium', 50)];
    expect(planCategories(candidates, { dayCount: 2 })).toEqual([['aquarium'], []]);
  });

  it('shares few places between the days, and reports the shortage', () => {
    const days = planItinerary([museum, park, playground], createRequest({ dayCount: 3 }), BEFORE_TRIP);
    expect(days.map(({ stops }) => stops.length)).toEqual([1, 1, 1]);
    expect(hasFewPlaces(days)).toBe(true);
  });
});

describe('a plan for today', () => {
  const candidates = ['museum', 'park', 'playground', 'zoo', 'restaurant'].map((category, index) =>
    createCandidate(index, category, index * 100),
  );

  function planAt(localTime, dayCount = 1) {
    const now = { localDate: FIRST_DATE, minuteOfDay: toMinuteOfDay(localTime) };
    return planItinerary(candidates, createRequest({ dayCount }), now);
  }

  it('starts after the current time', () => {
    expect(planAt('14:20')[0].stops[0].plannedTime).toBe('14:45');
  });

  it('is empty in the evening', () => {
    expect(planAt('19:00')).toEqual([{ date: FIRST_DATE, stops: [], isLate: true }]);
  });

  it('does not report the late hour as a shortage of places', () => {
    expect(hasFewPlaces(planAt('19:00'))).toBe(false);
  });

  it('still starts the next day in the morning', () => {
    expect(planAt('19:00', 2)[1].stops[0].plannedTime).toBe('10:00');
  });
});

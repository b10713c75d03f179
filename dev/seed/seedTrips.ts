import { EMPTY_FILTERS, type Category } from '@kinroam/domain/places';
import { WORLD_BOUNDS } from '@kinroam/domain/spatial';
import { addDays } from '@kinroam/domain/time';
import {
  buildAppendChanges,
  DEFAULT_TRIP_SETTINGS,
  type NewStop,
  type TripChange,
  type TripLocation,
} from '@kinroam/domain/trips';
import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { listPlaces } from '@kinroam/functions/places/listPlaces';
import { applyTripEdits } from '@kinroam/functions/trips/applyTripEdits';
import type { Coordinates } from '@kinroam/domain/geo';
import { randomUUID } from 'node:crypto';
import { MAIN_MEMBER } from './members';

// Invented, model-written trips. Each stop is the place of its category nearest to the day's centre.

interface DayDescription {
  center: Coordinates;
  stops: [category: Category, plannedTime: string | null, note: string][];
}

interface TripDescription {
  id: string;
  title: string;
  destination: TripLocation;
  startsInDays: number;
  days: DayDescription[];
}

const SAN_FRANCISCO = { name: 'San Francisco', lat: 37.7749, lng: -122.4194 };
const LONDON = { name: 'London', lat: 51.5074, lng: -0.1278 };

const TRIPS: TripDescription[] = [
  {
    id: 'seed-half-term',
    title: 'Half-term by the bay',
    destination: SAN_FRANCISCO,
    startsInDays: 12,
    days: [
      {
        center: { lat: 37.7685, lng: -122.462 },
        stops: [
          ['playground', '09:30', 'Bring a change of clothes'],
          ['park', '11:00', 'Picnic'],
          ['museum', '15:00', 'Book tickets the night before'],
        ],
      },
      {
        center: { lat: 37.806, lng: -122.412 },
        stops: [
          ['aquarium', '10:00', ''],
          ['restaurant', '12:00', 'Ask for a high chair'],
          ['attraction', '15:30', ''],
        ],
      },
      { center: { lat: 37.733, lng: -122.503 }, stops: [['zoo', '10:00', 'Start at the far end']] },
      { center: SAN_FRANCISCO, stops: [] },
    ],
  },
  {
    id: 'seed-london',
    title: 'Visiting Granny',
    destination: LONDON,
    startsInDays: -140,
    days: [
      { center: { lat: 51.4967, lng: -0.1764 }, stops: [['museum', '10:00', 'Go early']] },
      { center: LONDON, stops: [['park', null, '']] },
    ],
  },
];

async function findDayStops(dependencies: Dependencies, day: DayDescription): Promise<NewStop[]> {
  const newStops: NewStop[] = [];
  for (const [category, plannedTime, note] of day.stops) {
    const filters = { ...EMPTY_FILTERS, categories: [category] };
    const request = { bounds: WORLD_BOUNDS, filters, origin: day.center, offset: 0 };
    const [place] = (await executeAs(dependencies, null, listPlaces, request)).places;
    if (place) newStops.push({ stopId: randomUUID(), place, plannedTime, note });
  }
  return newStops;
}

async function buildTripChanges(dependencies: Dependencies, trip: TripDescription): Promise<TripChange[]> {
  const { title, destination, startsInDays, days } = trip;
  const startDate = addDays(new Date(dependencies.clock.now()).toISOString().slice(0, 10), startsInDays);
  const endDate = addDays(startDate, days.length - 1);
  const settings = { ...DEFAULT_TRIP_SETTINGS, napWindow: { start: '13:00', end: '14:30' } };
  const changes: TripChange[] = [
    { type: 'createTrip', details: { title, destination, startDate, endDate, settings } },
  ];
  for (const [dayIndex, day] of days.entries()) {
    changes.push(...buildAppendChanges({ stops: {} }, dayIndex, await findDayStops(dependencies, day)));
  }
  return changes;
}

export async function seedTrips(dependencies: Dependencies): Promise<void> {
  for (const trip of TRIPS) {
    const changes = await buildTripChanges(dependencies, trip);
    // The trip's id doubles as the edit's, so that a resumed seed adds nothing twice.
    const edit = { id: trip.id, tripId: trip.id, editedAt: dependencies.clock.now(), changes };
    await executeAs(dependencies, MAIN_MEMBER.id, applyTripEdits, {
      edits: [edit],
      cursor: { revision: 0, storedTrips: [] },
    });
  }
}

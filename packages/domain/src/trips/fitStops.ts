import { MAX_STOPS_PER_DAY, MAX_TRIP_DAYS } from './limits';
import { assignPositions, getLastPosition, listDayStops } from './stopOrder';
import type { StopRecord, TripRecord } from './trip';
import { countTripDays } from './tripDates';

function appendStops(trip: TripRecord, stops: StopRecord[], dayIndex: number | null): TripRecord {
  if (stops.length === 0) return trip;
  const movedStops = assignPositions(stops, getLastPosition(trip, dayIndex));
  const entries = movedStops.map((stop) => [stop.id, { ...stop, dayIndex }]);
  return { ...trip, stops: { ...trip.stops, ...Object.fromEntries(entries) } };
}

function listStopsFromDay(trip: TripRecord, firstDayIndex: number): StopRecord[] {
  const dayIndexes = Array.from({ length: MAX_TRIP_DAYS }, (_, dayIndex) => dayIndex).slice(firstDayIndex);
  return dayIndexes.flatMap((dayIndex) => listDayStops(trip, dayIndex));
}

/** Stops that were on a day in `previousTrip` keep their slots; the last arrivals are in excess. */
function listExcessStops(trip: TripRecord, previousTrip: TripRecord | null): StopRecord[] {
  return Array.from({ length: countTripDays(trip) }).flatMap((_, dayIndex) => {
    const stops = listDayStops(trip, dayIndex);
    const arrivals = stops.filter(({ id }) => previousTrip?.stops[id]?.dayIndex !== dayIndex);
    return arrivals.slice(MAX_STOPS_PER_DAY - (stops.length - arrivals.length));
  });
}

/** Moves stops beyond the trip's dates to the last day, and stops beyond a day's limit to Unscheduled. */
export function fitStops(trip: TripRecord, previousTrip: TripRecord | null): TripRecord {
  const dayCount = countTripDays(trip);
  const tripWithinDates = appendStops(trip, listStopsFromDay(trip, dayCount), dayCount - 1);
  return appendStops(tripWithinDates, listExcessStops(tripWithinDates, previousTrip), null);
}

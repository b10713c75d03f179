import type { PlaceSnapshot } from '../places';
import { countDaysBetween } from '../time';
import {
  assignPositions,
  buildAppendChanges,
  buildReorderChanges,
  getLastPosition,
  getTripPlaceIds,
  listDayStops,
  listTripDates,
  type Trip,
  type TripChange,
} from '../trips';
import type { PlannedDay } from './contracts';
import { optimizeStopOrder } from './optimizeStopOrder';

/** The dates that have no stops and are not over. */
export function listPlannableDates(trip: Trip, today: string): string[] {
  return listTripDates(trip).filter(
    (date, dayIndex) => date >= today && listDayStops(trip, dayIndex).length === 0,
  );
}

/** Appends the planned stops. It omits a place that has joined the trip since the plan was made. */
export function buildItineraryChanges(trip: Trip, days: PlannedDay[], createId: () => string): TripChange[] {
  const placeIds = getTripPlaceIds(trip);
  return days.flatMap(({ date, stops }) => {
    const newStops = stops
      .filter(({ place }) => !placeIds.has(place.id))
      .map(({ place, plannedTime }) => ({ stopId: createId(), place, plannedTime }));
    return buildAppendChanges(trip, countDaysBetween(trip.startDate, date), newStops);
  });
}

/** Empty when the day's order is already the shortest. */
export function buildRouteChanges(trip: Trip, dayIndex: number): TripChange[] {
  const stops = listDayStops(trip, dayIndex);
  const orderedStops = optimizeStopOrder(stops, trip.settings.accommodation);
  const orderedStopIds = orderedStops.map(({ id }) => id);
  return orderedStops === stops ? [] : buildReorderChanges(dayIndex, orderedStopIds);
}

/** Each new place takes the position and time of its stop, which moves to Unscheduled with its note. */
export function buildReplacementChanges(
  trip: Trip,
  placesByStopId: Record<string, PlaceSnapshot | undefined>,
  createId: () => string,
): TripChange[] {
  const replacements = Object.values(trip.stops).flatMap((stop) => {
    const place = placesByStopId[stop.id];
    return place ? [{ stop, place }] : [];
  });
  return assignPositions(replacements, getLastPosition(trip, null)).flatMap(
    ({
      stop: { id, dayIndex, position, plannedTime },
      place,
      position: unscheduledPosition,
    }): TripChange[] => [
      { type: 'moveStop', stopId: id, dayIndex: null, position: unscheduledPosition },
      { type: 'addStop', stopId: createId(), place, dayIndex, position, plannedTime, note: '' },
    ],
  );
}

import { generateKeyBetween } from 'fractional-indexing';
import type { PlaceSnapshot } from '../places';
import { MAX_POSITION_LENGTH } from './limits';
import { assignPositions, getLastPosition, listDayStops } from './stopOrder';
import type { Trip, TripDetails, TripStop } from './trip';
import { shiftTripDates } from './tripDates';
import { isStopWrite, type StopValues, type TripChange, type TripChangeOf } from './tripEdit';

export interface NewStop {
  stopId: string;
  place: PlaceSnapshot;
  plannedTime?: string | null;
  note?: string;
}

/** Adds `newStops`, in order, at the end of a day. */
export function buildAppendChanges(
  trip: Pick<Trip, 'stops'>,
  dayIndex: number | null,
  newStops: NewStop[],
): TripChange[] {
  return assignPositions(newStops, getLastPosition(trip, dayIndex)).map(
    ({ plannedTime = null, note = '', ...stop }) => ({
      type: 'addStop',
      ...stop,
      dayIndex,
      plannedTime,
      note,
    }),
  );
}

/** Rewrites the positions of a whole day. */
export function buildReorderChanges(dayIndex: number | null, orderedStopIds: string[]): TripChange[] {
  const moves = orderedStopIds.map((stopId) => ({ type: 'moveStop' as const, stopId, dayIndex }));
  return assignPositions(moves, null);
}

/** Moves a stop to `index` of a day, or to its end. Writes one stop, unless no position fits there. */
export function buildMoveChanges(
  trip: Trip,
  stopId: string,
  dayIndex: number | null,
  index = Infinity,
): TripChange[] {
  const otherStops = listDayStops(trip, dayIndex).filter(({ id }) => id !== stopId);
  const targetIndex = Math.max(0, Math.min(index, otherStops.length));
  const lowerPosition = otherStops[targetIndex - 1]?.position ?? null;
  const upperPosition = otherStops[targetIndex]?.position ?? null;

  if (lowerPosition === null || lowerPosition !== upperPosition) {
    const position = generateKeyBetween(lowerPosition, upperPosition);
    if (position.length <= MAX_POSITION_LENGTH) return [{ type: 'moveStop', stopId, dayIndex, position }];
  }
  const orderedStopIds = otherStops.map(({ id }) => id);
  orderedStopIds.splice(targetIndex, 0, stopId);
  return buildReorderChanges(dayIndex, orderedStopIds);
}

function toStopValues({ id, placeId, schedule, ...values }: TripStop): StopValues {
  return values;
}

function toAddStopChange(stop: TripStop): TripChangeOf<'addStop'> {
  return { type: 'addStop', stopId: stop.id, ...toStopValues(stop) };
}

/** Gives each write to a stop of `trip` its `baseStop`. */
export function attachBaseStops(trip: Trip, changes: TripChange[]): TripChange[] {
  return changes.map((change) => {
    if (!isStopWrite(change)) return change;
    const stop = trip.stops[change.stopId];
    return stop ? { ...change, baseStop: toStopValues(stop) } : change;
  });
}

/** The changes that create a copy of `trip`. Stop ids need to be unique only within a trip. */
export function buildDuplicateChanges(trip: Trip, title: string, startDate: string): TripChange[] {
  const { destination, settings } = trip;
  return [
    { type: 'createTrip', details: { title, destination, ...shiftTripDates(trip, startDate), settings } },
    ...Object.values(trip.stops).map(toAddStopChange),
  ];
}

/** Compares values that a schema has parsed, so that their keys are in the same order. */
function isSameValue(first: object, second: object): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** One change for each detail that differs, so that another device's changes to the others survive. */
export function buildDetailChanges(current: TripDetails, target: TripDetails): TripChange[] {
  const { title, destination, startDate, endDate, settings } = target;
  const changes: TripChange[] = [];
  if (title !== current.title) changes.push({ type: 'setTitle', title });
  if (!isSameValue(destination, current.destination)) changes.push({ type: 'setDestination', destination });
  if (startDate !== current.startDate || endDate !== current.endDate) {
    changes.push({ type: 'setDates', startDate, endDate });
  }
  if (!isSameValue(settings, current.settings)) changes.push({ type: 'setSettings', settings });
  return changes;
}

/** One change for each field of the stop that differs. */
export function buildStopChanges(current: TripStop, target: TripStop): TripChange[] {
  const { id: stopId, dayIndex, position, plannedTime, note } = target;
  const changes: TripChange[] = [];
  if (dayIndex !== current.dayIndex || position !== current.position) {
    changes.push({ type: 'moveStop', stopId, dayIndex, position });
  }
  if (plannedTime !== current.plannedTime) changes.push({ type: 'setStopTime', stopId, plannedTime });
  if (note !== current.note) changes.push({ type: 'setStopNote', stopId, note });
  return changes;
}

/** The changes that undo the edit that turned `before` into `after`, and touch nothing else. */
export function buildUndoChanges(before: Trip, after: Trip): TripChange[] {
  const removals = Object.keys(after.stops)
    .filter((stopId) => !(stopId in before.stops))
    .map((stopId) => ({ type: 'removeStop' as const, stopId }));
  const restorations = Object.values(before.stops).flatMap((stop) => {
    const editedStop = after.stops[stop.id];
    return editedStop ? buildStopChanges(editedStop, stop) : [toAddStopChange(stop)];
  });
  return [...buildDetailChanges(after, before), ...removals, ...restorations];
}

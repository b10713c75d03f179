import { generateKeyBetween } from 'fractional-indexing';
import { z } from 'zod';
import { MAX_POSITION_LENGTH } from './limits';
import type { StopRecord } from './trip';

type OrderedStop = Pick<StopRecord, 'id' | 'dayIndex' | 'position'>;

function isFractionalIndex(position: string): boolean {
  try {
    generateKeyBetween(position, null);
    return true;
  } catch {
    return false;
  }
}

export const positionSchema = z
  .string()
  .max(MAX_POSITION_LENGTH)
  .regex(/^[A-Za-z0-9]+$/)
  .refine(isFractionalIndex, 'position must be a fractional index');

/** Compares by code unit, as fractional indexes require. Two devices can generate the same position. */
function compareStops(first: OrderedStop, second: OrderedStop): number {
  if (first.position !== second.position) return first.position < second.position ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** The stops of one day in order, or the unscheduled stops when `dayIndex` is null. */
export function listDayStops<Stop extends OrderedStop>(
  trip: { stops: Record<string, Stop> },
  dayIndex: number | null,
): Stop[] {
  return Object.values(trip.stops)
    .filter((stop) => stop.dayIndex === dayIndex)
    .sort(compareStops);
}

/** Gives each of `items` a position, in order, after `lastPosition`. */
export function assignPositions<Item extends object>(
  items: Item[],
  lastPosition: string | null,
): (Item & { position: string })[] {
  let position = lastPosition;
  return items.map((item) => {
    position = generateKeyBetween(position, null);
    return { ...item, position };
  });
}

export function getLastPosition(
  trip: { stops: Record<string, OrderedStop> },
  dayIndex: number | null,
): string | null {
  return listDayStops(trip, dayIndex).at(-1)?.position ?? null;
}

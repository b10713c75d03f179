import { z } from 'zod';
import { defineContract, documentIdSchema, type RequestOf } from '../callable';
import { childSchema, MAX_CHILD_COUNT } from '../family';
import { coordinatesSchema } from '../geo';
import { placeSnapshotSchema } from '../places';
import { localTimeSchema } from '../time';
import {
  MAX_STOPS_PER_DAY,
  MAX_STOPS_PER_TRIP,
  MAX_TRIP_DAYS,
  tripDateSchema,
  tripPlaceSchema,
  tripSettingsSchema,
} from '../trips';

const MAX_PLANNER_EXCLUSIONS = 4 * MAX_STOPS_PER_TRIP;

/** Fits two lists of place ids in one request. Over the limit, the last of `otherIds` are dropped. */
export function mergeExclusions(priorityIds: Iterable<string>, otherIds: string[]): string[] {
  return [...new Set([...priorityIds, ...otherIds])].slice(0, MAX_PLANNER_EXCLUSIONS);
}

/** `schedule` holds only the date of the stop. */
const plannedStopSchema = z.object({
  place: placeSnapshotSchema,
  schedule: tripPlaceSchema.shape.schedule,
  plannedTime: localTimeSchema,
});
export type PlannedStop = z.infer<typeof plannedStopSchema>;
export type UntimedStop = Omit<PlannedStop, 'plannedTime'>;

const plannedDaySchema = z.object({
  date: tripDateSchema,
  stops: z.array(plannedStopSchema).max(MAX_STOPS_PER_DAY),
  /** True when the morning of `date` had passed at the destination, so that the day is short or empty. */
  isLate: z.boolean().optional(),
});
export type PlannedDay = z.infer<typeof plannedDaySchema>;

/** A request holds what it needs of the trip, because the trip may not have reached the server yet. */
const plannerInputSchema = z.object({
  settings: tripSettingsSchema,
  children: z.array(childSchema).max(MAX_CHILD_COUNT),
  excludedPlaceIds: z.array(documentIdSchema).max(MAX_PLANNER_EXCLUSIONS),
});
export type PlannerInput = z.infer<typeof plannerInputSchema>;

export const generateItineraryContract = defineContract({
  name: 'generateItinerary',
  access: 'writer',
  request: plannerInputSchema.extend({
    destination: coordinatesSchema,
    dates: z
      .array(tripDateSchema)
      .min(1)
      .max(MAX_TRIP_DAYS)
      .refine((dates) => new Set(dates).size === dates.length, 'dates must be distinct'),
    /** The number of stops that the trip can still take. */
    maxStopCount: z.int().min(0).max(MAX_STOPS_PER_TRIP),
  }),
  /** One day for each requested date. A day has no stops when nothing fits. */
  response: z.object({ days: z.array(plannedDaySchema).max(MAX_TRIP_DAYS) }),
});
export type ItineraryRequest = RequestOf<typeof generateItineraryContract>;

export const findStopAlternativesContract = defineContract({
  name: 'findStopAlternatives',
  access: 'writer',
  request: plannerInputSchema
    .extend({ day: plannedDaySchema, stopIndex: z.int().nonnegative() })
    .refine(({ day, stopIndex }) => stopIndex < day.stops.length, 'stopIndex must be an index of day.stops'),
  /** Each alternative is the whole day, because another stop can delay the stops after it. */
  response: z.object({ days: z.array(plannedDaySchema) }),
});
export type StopAlternativesRequest = RequestOf<typeof findStopAlternativesContract>;

const outdoorStopSchema = coordinatesSchema.extend({
  stopId: documentIdSchema,
  plannedTime: localTimeSchema.nullable(),
});
export type OutdoorStop = z.infer<typeof outdoorStopSchema>;

const indoorAlternativesSchema = z.object({ stopId: documentIdSchema, places: z.array(placeSnapshotSchema) });
export type IndoorAlternatives = z.infer<typeof indoorAlternativesSchema>;

export const findIndoorAlternativesContract = defineContract({
  name: 'findIndoorAlternatives',
  access: 'writer',
  request: plannerInputSchema.extend({
    date: tripDateSchema,
    stops: z.array(outdoorStopSchema).max(MAX_STOPS_PER_DAY),
  }),
  /** One entry for each requested stop, best place first. No place appears twice. */
  response: z.object({ alternatives: z.array(indoorAlternativesSchema) }),
});

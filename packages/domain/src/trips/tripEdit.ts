import { z } from 'zod';
import { documentIdSchema } from '../callable';
import { placeSnapshotSchema } from '../places';
import { localTimeSchema, timestampSchema } from '../time';
import { MAX_CHANGES_PER_CALL } from './limits';
import { positionSchema } from './stopOrder';
import { dayIndexSchema, stopNoteSchema, tripDetailsSchema, type TripPlaces } from './trip';

const { title, destination, startDate, endDate, settings } = tripDetailsSchema.shape;
const stopId = z.uuid();
const placement = { dayIndex: dayIndexSchema, position: positionSchema };
const plannedTime = localTimeSchema.nullable();
const note = stopNoteSchema;

const stopValuesSchema = z.object({ place: placeSnapshotSchema, ...placement, plannedTime, note });
export type StopValues = z.infer<typeof stopValuesSchema>;

/** `baseStop` is the stop as the device had it. The write restores it after an earlier removal elsewhere. */
const stopWrite = { stopId, baseStop: stopValuesSchema.optional() };

const tripChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createTrip'), details: tripDetailsSchema }),
  z.object({ type: z.literal('deleteTrip') }),
  z.object({ type: z.literal('setTitle'), title }),
  z.object({ type: z.literal('setDestination'), destination }),
  z.object({ type: z.literal('setDates'), startDate, endDate }),
  z.object({ type: z.literal('setSettings'), settings }),
  z.object({ type: z.literal('addStop'), stopId, ...stopValuesSchema.shape }),
  z.object({ type: z.literal('moveStop'), ...stopWrite, ...placement }),
  z.object({ type: z.literal('setStopTime'), ...stopWrite, plannedTime }),
  z.object({ type: z.literal('setStopNote'), ...stopWrite, note }),
  z.object({ type: z.literal('removeStop'), stopId }),
]);
export type TripChange = z.infer<typeof tripChangeSchema>;
export type TripChangeOf<Type extends TripChange['type']> = Extract<TripChange, { type: Type }>;
export type StopWrite = TripChangeOf<'moveStop' | 'setStopTime' | 'setStopNote'>;

export function isStopWrite(change: TripChange): change is StopWrite {
  return ['moveStop', 'setStopTime', 'setStopNote'].includes(change.type);
}

function getAddedStop(change: TripChange): StopValues | undefined {
  if (change.type === 'addStop') return change;
  return isStopWrite(change) ? change.baseStop : undefined;
}

/** One action of the member. Its changes are applied or refused together. */
export const tripEditSchema = z.object({
  id: documentIdSchema,
  tripId: documentIdSchema,
  editedAt: timestampSchema,
  changes: z.array(tripChangeSchema).min(1).max(MAX_CHANGES_PER_CALL),
});
export type TripEdit = z.infer<typeof tripEditSchema>;

/** The places of the stops that `edits` add or can restore, as the device knew them. */
export function getAddedPlaces(edits: TripEdit[]): TripPlaces {
  const places: TripPlaces = {};
  for (const change of edits.flatMap(({ changes }) => changes)) {
    const place = getAddedStop(change)?.place;
    if (place) places[place.id] = { snapshot: place, schedule: null };
  }
  return places;
}

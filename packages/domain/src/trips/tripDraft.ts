import { z } from 'zod';
import { MAX_TRIP_TITLE_LENGTH } from './limits';
import { tripLocationSchema, tripTitleSchema } from './trip';
import { getTripDatesErrorReason, tripDateSchema } from './tripDates';

const draftDateSchema = z.string().nullable().pipe(tripDateSchema);

/** The trip form. Its input has nulls for what has not been chosen yet; its output has none. */
export const tripDraftSchema = z.object({
  title: tripTitleSchema,
  destination: tripLocationSchema.nullable().pipe(tripLocationSchema),
  dates: z
    .object({ startDate: draftDateSchema, endDate: draftDateSchema })
    .refine((dates) => getTripDatesErrorReason(dates) === null),
});
export type TripDraft = z.input<typeof tripDraftSchema>;
export type ValidTripDraft = z.output<typeof tripDraftSchema>;

/** Cuts a generated title to the limit, without leaving half of a surrogate pair. */
export function fitTripTitle(title: string): string {
  return title.slice(0, MAX_TRIP_TITLE_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}

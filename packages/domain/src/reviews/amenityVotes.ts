import { z } from 'zod';
import { amenitySchema } from '../places';

export const AMENITY_ANSWERS = ['yes', 'no', 'unsure'] as const;
export type AmenityAnswer = (typeof AMENITY_ANSWERS)[number];

/** `unsure` counts for neither side, and so withdraws an earlier vote. An absent amenity is unanswered. */
export const amenityAnswersSchema = z.partialRecord(amenitySchema, z.enum(AMENITY_ANSWERS));
export type AmenityAnswers = z.infer<typeof amenityAnswersSchema>;

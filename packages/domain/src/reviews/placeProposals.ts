import { z } from 'zod';
import { coordinatesSchema } from '../geo';
import { categorySchema, MAX_PLACE_NAME_LENGTH } from '../places';

export const MIN_PLACE_NAME_LENGTH = 3;

export const placeProposalSchema = coordinatesSchema.extend({
  name: z.string().trim().min(MIN_PLACE_NAME_LENGTH).max(MAX_PLACE_NAME_LENGTH),
  category: categorySchema,
});
export type PlaceProposal = z.infer<typeof placeProposalSchema>;

import { z } from 'zod';
import { defineContract, emptyPayloadSchema } from '../callable';
import { coordinatesSchema, getDistanceMeters } from '../geo';
import { categorySchema, MAX_PLACE_NAME_LENGTH, placeSnapshotSchema } from '../places';
import { getSearchWords, normalizeSearchText } from '../search';
import { contentStatusSchema } from '../safety';

export const MIN_PLACE_NAME_LENGTH = 3;
export const DUPLICATE_RADIUS_METERS = 300;
const SAME_CATEGORY_RADIUS_METERS = 100;

export const placeProposalSchema = coordinatesSchema.extend({
  name: z.string().trim().min(MIN_PLACE_NAME_LENGTH).max(MAX_PLACE_NAME_LENGTH),
  category: categorySchema,
});
export type PlaceProposal = z.infer<typeof placeProposalSchema>;

/** Certainly the same place, so the proposal is refused. */
export function isDuplicatePlace(proposal: PlaceProposal, place: PlaceProposal): boolean {
  return (
    proposal.category === place.category &&
    normalizeSearchText(proposal.name) === normalizeSearchText(place.name) &&
    getDistanceMeters(proposal, place) <= DUPLICATE_RADIUS_METERS
  );
}

/** Possibly the same place, so the member is asked. */
export function isSimilarPlace(proposal: PlaceProposal, place: PlaceProposal): boolean {
  const distanceMeters = getDistanceMeters(proposal, place);
  if (proposal.category === place.category && distanceMeters <= SAME_CATEGORY_RADIUS_METERS) return true;

  const proposalWords = getSearchWords(proposal.name);
  const placeWords = getSearchWords(place.name);
  const sharedWordCount = proposalWords.filter((word) => placeWords.includes(word)).length;
  const isNameSimilar = sharedWordCount * 2 > Math.min(proposalWords.length, placeWords.length);
  return isNameSimilar && distanceMeters <= DUPLICATE_RADIUS_METERS;
}

export const findSimilarPlacesContract = defineContract({
  name: 'findSimilarPlaces',
  access: 'poster',
  request: placeProposalSchema,
  response: z.object({ places: z.array(placeSnapshotSchema) }),
});

export const proposePlaceContract = defineContract({
  name: 'proposePlace',
  access: 'poster',
  request: placeProposalSchema.extend({
    /** Random, so that it cannot take the derived id of a place that an import adds later. */
    placeId: z.uuidv4(),
    confirmedPublicPlace: z.literal(true),
  }),
  response: emptyPayloadSchema,
});

const proposedPlaceSchema = z.object({ place: placeSnapshotSchema, status: contentStatusSchema });
export type ProposedPlace = z.infer<typeof proposedPlaceSchema>;

export const listProposedPlacesContract = defineContract({
  name: 'listProposedPlaces',
  access: 'reader',
  request: emptyPayloadSchema,
  response: z.object({ entries: z.array(proposedPlaceSchema) }),
});

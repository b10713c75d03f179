import { OperationError } from '@kinroam/domain/callable';
import { createPlace, getCategoryDefaults, type Place } from '@kinroam/domain/places';
import { isDuplicatePlace, proposePlaceContract, type PlaceProposal } from '@kinroam/domain/reviews';
import { getPlaceSearchFields } from '@kinroam/domain/search';
import { DAY_MS } from '@kinroam/domain/time';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';
import { getPlaceReference, getPlacesCollection } from '../places/placeDocuments';
import { PLACE_INDEX_RUNTIME_OPTIONS } from '../places/placeIndex/openPlaceIndex';
import { findNearestCity } from '../search/findNearestCity';
import { listNearbyPlaces } from './findSimilarPlaces';

const PLACE_PROPOSAL_LIMIT: RateLimit = { name: 'placeProposals', maxCount: 10, windowMs: DAY_MS };

async function createProposedPlace(
  { firestore, clock, user }: MemberContext,
  placeId: string,
  { name, category, lat, lng }: PlaceProposal,
): Promise<Place> {
  // These modules load boundary data, which no other review function needs.
  const [{ findCountryCode }, { getTimeZone }, city] = await Promise.all([
    import('../places/countryCode'),
    import('../places/timeZone'),
    findNearestCity(firestore, { lat, lng }),
  ]);
  const countryCode = findCountryCode({ lat, lng }) ?? city?.countryCode;
  if (countryCode === undefined)
    throw new OperationError('place_at_sea', `No country is near ${lat}, ${lng}.`);

  const place = createPlace(
    {
      id: placeId,
      sourceId: placeId,
      source: 'member',
      name,
      isNameGenerated: false,
      alternateNames: [],
      category,
      lat,
      lng,
      address: '',
      locality: city?.name ?? '',
      countryCode,
      description: '',
      photoUrls: [],
      ...getCategoryDefaults(category),
      openingHours: null,
      timeZone: getTimeZone({ lat, lng }),
    },
    clock.now(),
  );
  return { ...place, ...getPlaceSearchFields(place), status: 'pending_review', createdBy: user.id };
}

/** The place stays out of the index and of search until a moderator sets its status to `visible`. */
export const proposePlace = defineMemberOperation(
  proposePlaceContract,
  async (context, { placeId, ...proposal }) => {
    const { firestore, user } = context;
    const reference = getPlaceReference(firestore, placeId);
    const waitingQuery = getPlacesCollection(firestore)
      .where('status', '==', 'pending_review')
      .where('name', '==', proposal.name);
    const [place, nearbyPlaces] = await Promise.all([
      createProposedPlace(context, placeId, proposal),
      listNearbyPlaces(firestore, proposal),
    ]);

    await firestore.runTransaction(async (transaction) => {
      const storedPlace = (await transaction.get(reference)).data();
      if (storedPlace?.createdBy === user.id) return;

      const waitingPlaces = (await transaction.get(waitingQuery)).docs.map((document) => document.data());
      const isDuplicate = [...nearbyPlaces, ...waitingPlaces].some((other) =>
        isDuplicatePlace(proposal, other),
      );
      if (storedPlace !== undefined || isDuplicate) {
        throw new OperationError('place_exists', `Proposed place ${placeId} duplicates an existing place.`);
      }
      const recordProposal = await checkRateLimit(context, transaction, PLACE_PROPOSAL_LIMIT, user.id);
      recordProposal();
      transaction.create(reference, place);
    });
    return {};
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);

import type { FunctionGroup } from '../core/functionGroup';
import { deleteReview } from './deleteReview';
import { findSimilarPlaces } from './findSimilarPlaces';
import { getReviewOverview } from './getReviewOverview';
import { listOwnReviews } from './listOwnReviews';
import { listPlacePhotos } from './listPlacePhotos';
import { listProposedPlaces } from './listProposedPlaces';
import { listReviews } from './listReviews';
import { createPlaceCoverTrigger } from './placeCovers';
import { proposePlace } from './proposePlace';
import { saveReview } from './saveReview';
import { voteOnAmenities } from './voteOnAmenities';

export const reviewFunctions: FunctionGroup = {
  operations: [
    deleteReview,
    findSimilarPlaces,
    getReviewOverview,
    listOwnReviews,
    listPlacePhotos,
    listProposedPlaces,
    listReviews,
    proposePlace,
    saveReview,
    voteOnAmenities,
  ],
  createEventFunctions: (dependencies) => ({ refreshPlaceCover: createPlaceCoverTrigger(dependencies) }),
};

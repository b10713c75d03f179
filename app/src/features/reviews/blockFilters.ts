import type { PlacePhoto, ReviewOverview, ReviewView } from '@kinroam/domain/reviews';

// The server filters by blocks too, but a copy that was stored for offline use can be older than the block.

export function omitBlockedReviews(reviews: ReviewView[], hiddenUserIds: string[]): ReviewView[] {
  return reviews.filter(({ author }) => author.type !== 'member' || !hiddenUserIds.includes(author.id));
}

export function omitBlockedPhotos(photos: PlacePhoto[], hiddenUserIds: string[]): PlacePhoto[] {
  return photos.filter(({ ownerId }) => ownerId === null || !hiddenUserIds.includes(ownerId));
}

export function omitBlockedContent(overview: ReviewOverview, hiddenUserIds: string[]): ReviewOverview {
  const { latestReviews, photoPage } = overview;
  return {
    ...overview,
    latestReviews: omitBlockedReviews(latestReviews, hiddenUserIds),
    photoPage: { ...photoPage, photos: omitBlockedPhotos(photoPage.photos, hiddenUserIds) },
  };
}

import { listAmenities } from './amenityEvidence';
import { getDisplayedScore } from './familyScore';
import type { Place } from './place';
import type { PlaceCover, PlaceSnapshot } from './placeViews';
import { AGE_BANDS, type AgeBand } from './vocabulary';

/** The number of favourable reviews that adds an age band to those of the listing. */
export const MIN_AGE_BAND_ENDORSEMENTS = 2;

export function applyCorrections(place: Place): Place {
  return Object.keys(place.corrections).length === 0 ? place : { ...place, ...place.corrections };
}

function listSuitableAgeBands({ ageBands, ageBandEndorsements }: Place): AgeBand[] {
  return AGE_BANDS.filter(
    (ageBand) =>
      ageBands.includes(ageBand) || (ageBandEndorsements[ageBand] ?? 0) >= MIN_AGE_BAND_ENDORSEMENTS,
  );
}

function getCover({ coverPhotoId, photoUrls: [url] }: Place): PlaceCover | null {
  if (coverPhotoId !== null) return { source: 'member', photoId: coverPhotoId };
  return url === undefined ? null : { source: 'directory', url };
}

/** Combines the listing with corrections, reviews and amenity votes. */
export function toPlaceSnapshot(storedPlace: Place): PlaceSnapshot {
  const place = applyCorrections(storedPlace);
  const { scoreSum, reviewCount } = place.reviewTotals;
  return {
    id: place.id,
    name: place.name,
    isNameGenerated: place.isNameGenerated,
    category: place.category,
    lat: place.lat,
    lng: place.lng,
    locality: place.locality,
    score: getDisplayedScore(scoreSum, reviewCount),
    reviewCount,
    ageBands: listSuitableAgeBands(place),
    interests: place.interests,
    amenities: listAmenities(place, 'yes'),
    absentAmenities: listAmenities(place, 'no'),
    cover: getCover(place),
  };
}

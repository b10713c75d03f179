import type { Coordinates } from '../geo';
import type { AgeBand, Amenity, Category, Interest } from './vocabulary';

export const MAX_PLACE_NAME_LENGTH = 120;

/** The fields that an import owns. A re-import replaces these and no others. */
export interface PlaceListing extends Coordinates {
  /** A UUID, derived from `sourceId` for a directory place. */
  id: string;
  /** `node/1`, `way/2`, `relation/3`, or the CSV id. */
  sourceId: string;
  source: 'directory' | 'member';
  name: string;
  /** True for a name such as "Playground in Dolores Park". */
  isNameGenerated: boolean;
  alternateNames: string[];
  category: Category;
  address: string;
  /** The nearest city or town. */
  locality: string;
  countryCode: string;
  description: string;
  /** What the source data states. An absent amenity is unknown. */
  sourceAmenities: Partial<Record<Amenity, boolean>>;
  photoUrls: string[];
  ageBands: AgeBand[];
  interests: Interest[];
  /** OpenStreetMap `opening_hours` syntax. */
  openingHours: string | null;
  /** An IANA time zone. */
  timeZone: string;
}

/** Sums over the visible reviews. The family score and sub-scores derive from them. */
export interface ReviewTotals {
  reviewCount: number;
  scoreSum: number;
  safetySum: number;
  cleanlinessSum: number;
  kidFunSum: number;
}

export interface AmenityVoteCounts {
  yesCount: number;
  noCount: number;
  lastVotedAt: number;
}

/** The fields that members and moderators own. */
export interface PlaceContributions {
  status: 'visible' | 'pending_review' | 'hidden';
  createdBy: string | null;
  reviewTotals: ReviewTotals;
  /** Per age band, the visible reviews with a score of 4 or 5 from a visit with a child of that band. */
  ageBandEndorsements: Partial<Record<AgeBand, number>>;
  amenityVotes: Partial<Record<Amenity, AmenityVoteCounts>>;
  coverPhotoId: string | null;
  /** A moderator's corrections, which outrank the listing of a later import. */
  corrections: Partial<Pick<PlaceListing, 'name' | 'isNameGenerated' | 'category' | 'address'>>;
}

/** The document `places/{id}`. */
export interface Place extends PlaceListing, PlaceContributions {
  updatedAt: number;
}

export function createPlace(listing: PlaceListing, updatedAt: number): Place {
  return {
    ...listing,
    status: 'visible',
    createdBy: null,
    reviewTotals: { reviewCount: 0, scoreSum: 0, safetySum: 0, cleanlinessSum: 0, kidFunSum: 0 },
    ageBandEndorsements: {},
    amenityVotes: {},
    coverPhotoId: null,
    corrections: {},
    updatedAt,
  };
}

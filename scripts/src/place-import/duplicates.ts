import { getDistanceMeters } from '@kinroam/domain/geo';
import type { Category } from '@kinroam/domain/places';
import { getSearchWords } from '@kinroam/domain/search';
import { containsPoint, type Outline } from './outline';
import { isOsmSourceId, type PlaceCandidate } from './placeCandidate';
import { listAlternateNames } from './placeText';
import { getPlaceBounds, SpatialIndex } from './spatialIndex';

/** How far apart two records of one place can be: with the same name, and when one has no name. */
const DUPLICATE_RADIUS_METERS: Record<Category, { named: number; unnamed: number }> = {
  playground: { named: 150, unnamed: 50 },
  park: { named: 600, unnamed: 0 },
  museum: { named: 300, unnamed: 0 },
  zoo: { named: 600, unnamed: 0 },
  aquarium: { named: 300, unnamed: 0 },
  theme_park: { named: 600, unnamed: 0 },
  swimming: { named: 200, unnamed: 0 },
  beach: { named: 1_000, unnamed: 300 },
  library: { named: 150, unnamed: 0 },
  indoor_play: { named: 100, unnamed: 0 },
  restaurant: { named: 50, unnamed: 0 },
  attraction: { named: 300, unnamed: 0 },
  toilets: { named: 30, unnamed: 30 },
};

const NAME_VARIANT_RADIUS_METERS = 100;

/** Sources disagree on which of these one venue is. The rest are facilities that share a venue's name. */
const VENUE_CATEGORIES: Category[] = ['attraction', 'museum', 'zoo', 'aquarium', 'theme_park'];

export type ComparablePlace = Pick<
  PlaceCandidate,
  'name' | 'isNameGenerated' | 'alternateNames' | 'category' | 'lat' | 'lng' | 'sourceIds' | 'wikidataId'
> & { outline?: Outline | null };

interface NamedPlace<Place = ComparablePlace> {
  place: Place;
  nameKeys: string[];
}

type MergeablePlace = Omit<PlaceCandidate, 'outline' | 'requiresNearbyPlayground'>;

export function hasOwnName(place: ComparablePlace): boolean {
  return place.name !== '' && !place.isNameGenerated;
}

/** Ignores case, accents, word order and articles. */
function listNameKeys(place: ComparablePlace): string[] {
  return [place.name, ...place.alternateNames].map((name) => getSearchWords(name).sort().join(' '));
}

function hasCompatibleCategory(
  { category: first }: ComparablePlace,
  { category: second }: ComparablePlace,
): boolean {
  if (first === second) return true;
  if (VENUE_CATEGORIES.includes(first) && VENUE_CATEGORIES.includes(second)) return true;
  const categories = [first, second];
  return categories.includes('attraction') && (categories.includes('park') || categories.includes('beach'));
}

function isNested(first: ComparablePlace, second: ComparablePlace): boolean {
  return containsPoint(first.outline ?? null, second) || containsPoint(second.outline ?? null, first);
}

function isWithinRadius(first: ComparablePlace, second: ComparablePlace, radiusMeters: number): boolean {
  return getDistanceMeters(first, second) <= radiusMeters || isNested(first, second);
}

export function hasSameName(first: ComparablePlace, second: ComparablePlace): boolean {
  return listNameKeys(first)[0] === listNameKeys(second)[0];
}

function containsAllWords(nameKey: string, shorterNameKey: string): boolean {
  const words = shorterNameKey.split(' ');
  return words.length > 1 && words.every((word) => nameKey.split(' ').includes(word));
}

/**
 * A map and a list often give one venue a short and a long name: "Museo (Nacional) del Prado". A listed zoo
 * inside a mapped zoo is that zoo under any name.
 */
function isVenueNameVariant(first: NamedPlace, second: NamedPlace): boolean {
  if (first.place.category !== second.place.category || !VENUE_CATEGORIES.includes(first.place.category))
    return false;
  if (first.place.sourceIds.some(isOsmSourceId) === second.place.sourceIds.some(isOsmSourceId)) return false;
  if (first.place.category === 'zoo' && isNested(first.place, second.place)) return true;
  return (
    isWithinRadius(first.place, second.place, NAME_VARIANT_RADIUS_METERS) &&
    first.nameKeys.some((firstKey) =>
      second.nameKeys.some(
        (secondKey) => containsAllWords(firstKey, secondKey) || containsAllWords(secondKey, firstKey),
      ),
    )
  );
}

function isSamePlace(first: NamedPlace, second: NamedPlace): boolean {
  const radius = DUPLICATE_RADIUS_METERS[first.place.category];
  if (!hasOwnName(first.place) || !hasOwnName(second.place)) {
    return (
      first.place.category === second.place.category &&
      isWithinRadius(first.place, second.place, radius.unnamed)
    );
  }
  if (!first.nameKeys.some((key) => second.nameKeys.includes(key))) return isVenueNameVariant(first, second);
  return (
    hasCompatibleCategory(first.place, second.place) &&
    isWithinRadius(first.place, second.place, radius.named)
  );
}

/** Finds, among `places`, the other records of a place. */
export class DuplicateFinder<Place extends ComparablePlace> {
  private readonly spatialIndex: SpatialIndex<NamedPlace<Place>>;
  private readonly placesByWikidataId = new Map<string, Place[]>();

  constructor(places: Place[]) {
    const entries = places.map((place) => ({ place, nameKeys: listNameKeys(place) }));
    this.spatialIndex = new SpatialIndex(entries, ({ place }) => getPlaceBounds(place));
    for (const place of places) {
      if (place.wikidataId === null) continue;
      const otherPlaces = this.placesByWikidataId.get(place.wikidataId) ?? [];
      this.placesByWikidataId.set(place.wikidataId, [...otherPlaces, place]);
    }
  }

  listDuplicates(place: ComparablePlace): Place[] {
    return [...this.listByWikidataId(place), ...this.listByLocation(place)].filter(
      (other) => other !== place,
    );
  }

  /** Branches of one library share its Wikidata id, so between map features it counts only nearby. */
  private listByWikidataId(place: ComparablePlace): Place[] {
    const { wikidataId } = place;
    if (wikidataId === null) return [];
    return (this.placesByWikidataId.get(wikidataId) ?? []).filter(
      (other) =>
        [...place.sourceIds, ...other.sourceIds].includes(wikidataId) ||
        (hasCompatibleCategory(place, other) &&
          isWithinRadius(place, other, DUPLICATE_RADIUS_METERS[place.category].named)),
    );
  }

  private listByLocation(place: ComparablePlace): Place[] {
    const namedPlace = { place, nameKeys: listNameKeys(place) };
    return this.spatialIndex
      .search(place, DUPLICATE_RADIUS_METERS[place.category].named, (other) => isSamePlace(namedPlace, other))
      .map((other) => other.place);
  }
}

/** Keeps the identity, position and values of `primary`, and fills what it lacks from `secondary`. */
export function mergePlaces<Place extends MergeablePlace>(primary: Place, secondary: MergeablePlace): Place {
  const { name, isNameGenerated } = hasOwnName(secondary) && !hasOwnName(primary) ? secondary : primary;
  const secondaryNames = hasOwnName(secondary) ? [secondary.name, ...secondary.alternateNames] : [];
  return {
    ...primary,
    sourceIds: [...new Set([...primary.sourceIds, ...secondary.sourceIds])],
    wikidataId: primary.wikidataId ?? secondary.wikidataId,
    name,
    isNameGenerated,
    alternateNames: listAlternateNames(name, [...primary.alternateNames, ...secondaryNames]),
    category: primary.category === 'attraction' ? secondary.category : primary.category,
    address: primary.address || secondary.address,
    countryCode: primary.countryCode || secondary.countryCode,
    description: primary.description || secondary.description,
    sourceAmenities: { ...secondary.sourceAmenities, ...primary.sourceAmenities },
    photoUrls: primary.photoUrls.length > 0 ? primary.photoUrls : secondary.photoUrls,
    interests: [...new Set([...primary.interests, ...secondary.interests])],
    openingHours: primary.openingHours ?? secondary.openingHours,
  };
}

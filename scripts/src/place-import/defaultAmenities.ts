import { getCategoryDefaults, type Amenity, type PlaceListing } from '@kinroam/domain/places';
import type { PlaceCandidate } from './placeCandidate';
import { compileTermPattern, normalizeForTerms } from './termPattern';

/** Kinds of place for which a category default is often wrong: a national park can charge for entry. */
const DEFAULT_EXCEPTIONS: Record<string, RegExp> = {
  free_entry: compileTermPattern([
    'national park',
    'nationalpark',
    'parque nacional',
    'state park',
    'reserve',
    'sanctuary',
    'botani*',
    'arboretum',
    'garden',
    'gardens',
  ]),
  indoor: compileTermPattern(['open air', 'outdoor', 'freilicht*', 'sculpture park', 'archaeological site']),
} satisfies Partial<Record<Amenity, RegExp>>;

/** The amenities that the source states, over the defaults that apply to the place. */
export function addDefaultAmenities(candidate: PlaceCandidate): PlaceListing['sourceAmenities'] {
  const text = normalizeForTerms(`${candidate.name} ${candidate.description}`);
  const applicableDefaults = Object.entries(getCategoryDefaults(candidate.category).sourceAmenities).filter(
    ([amenity, isPresent]) => !isPresent || !DEFAULT_EXCEPTIONS[amenity]?.test(text),
  );
  return Object.fromEntries([...applicableDefaults, ...Object.entries(candidate.sourceAmenities)]);
}

import type { PlaceListing } from './place';
import { AGE_BANDS, type AgeBand, type Category } from './vocabulary';

export type CategoryDefaults = Pick<PlaceListing, 'ageBands' | 'interests' | 'sourceAmenities'>;

const ALL_AGES: AgeBand[] = [...AGE_BANDS];
const FROM_AGE_THREE: AgeBand[] = ['3-5', '6-9', '10-12', '13+'];
const FREE_OUTDOORS = { indoor: false, free_entry: true };

const CATEGORY_DEFAULTS: Record<Category, CategoryDefaults> = {
  playground: { ageBands: ['0-2', '3-5', '6-9', '10-12'], interests: [], sourceAmenities: FREE_OUTDOORS },
  park: { ageBands: ALL_AGES, interests: ['nature'], sourceAmenities: FREE_OUTDOORS },
  museum: { ageBands: ['6-9', '10-12', '13+'], interests: [], sourceAmenities: { indoor: true } },
  zoo: { ageBands: ALL_AGES, interests: ['animals', 'nature'], sourceAmenities: { indoor: false } },
  aquarium: { ageBands: ALL_AGES, interests: ['animals', 'water'], sourceAmenities: { indoor: true } },
  theme_park: { ageBands: FROM_AGE_THREE, interests: ['rides'], sourceAmenities: { indoor: false } },
  swimming: { ageBands: ALL_AGES, interests: ['water', 'sport'], sourceAmenities: {} },
  beach: { ageBands: ALL_AGES, interests: ['nature', 'water'], sourceAmenities: FREE_OUTDOORS },
  library: { ageBands: ALL_AGES, interests: ['books'], sourceAmenities: { indoor: true, free_entry: true } },
  indoor_play: { ageBands: ['0-2', '3-5', '6-9'], interests: [], sourceAmenities: { indoor: true } },
  restaurant: { ageBands: ALL_AGES, interests: [], sourceAmenities: { indoor: true } },
  attraction: { ageBands: FROM_AGE_THREE, interests: [], sourceAmenities: {} },
  toilets: { ageBands: ALL_AGES, interests: [], sourceAmenities: { toilets: true } },
};

/** What holds for a place of `category` unless its source says otherwise. No need is ever assumed. */
export function getCategoryDefaults(category: Category): CategoryDefaults {
  const { ageBands, interests, sourceAmenities } = CATEGORY_DEFAULTS[category];
  return { ageBands: [...ageBands], interests: [...interests], sourceAmenities: { ...sourceAmenities } };
}

import type { Category } from '../places';

const CATEGORY_PRIORITY: Record<Category, number> = {
  theme_park: 12,
  zoo: 11,
  aquarium: 10,
  museum: 9,
  indoor_play: 8,
  playground: 7,
  beach: 6,
  swimming: 5,
  library: 4,
  park: 3,
  attraction: 2,
  restaurant: 1,
  toilets: 0,
};

/** The category that stands for both in a cluster: a playground, and not the toilets beside it. */
export function selectClusterCategory(first: Category, second: Category): Category {
  return first === second || CATEGORY_PRIORITY[first] > CATEGORY_PRIORITY[second] ? first : second;
}

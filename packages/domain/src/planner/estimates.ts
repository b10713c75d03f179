import { listFamilyAgeBands, type Child } from '../family';
import type { AgeBand, Category } from '../places';
import type { TravelLeg } from '../trips';

/** How long a family with children typically stays. */
export const VISIT_MINUTES: Record<Category, number> = {
  playground: 45,
  park: 45,
  museum: 90,
  zoo: 120,
  aquarium: 90,
  theme_park: 150,
  swimming: 90,
  beach: 90,
  library: 45,
  indoor_play: 75,
  restaurant: 45,
  attraction: 45,
  toilets: 10,
};

const MAX_WALKING_MINUTES: Record<AgeBand, number> = {
  '0-2': 20,
  '3-5': 20,
  '6-9': 25,
  '10-12': 35,
  '13+': 45,
};

/** Whether `leg` is more than the youngest of `children` comfortably walks in one go. */
export function isLongWalk({ mode, durationMinutes }: TravelLeg, children: Child[]): boolean {
  const [youngestAgeBand = '13+'] = listFamilyAgeBands({ children });
  return mode === 'walking' && durationMinutes > MAX_WALKING_MINUTES[youngestAgeBand];
}

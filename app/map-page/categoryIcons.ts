import type { Category } from '@kinroam/domain/places';
import {
  Blocks,
  BookOpen,
  FerrisWheel,
  Fish,
  Landmark,
  PawPrint,
  RollerCoaster,
  Star,
  Toilet,
  Trees,
  Umbrella,
  Utensils,
  WavesLadder,
} from 'lucide-static';

/** SVG markup. The native screens draw the same icons with lucide-react-native. */
export const CATEGORY_ICON_MARKUP: Record<Category, string> = {
  playground: FerrisWheel,
  park: Trees,
  museum: Landmark,
  zoo: PawPrint,
  aquarium: Fish,
  theme_park: RollerCoaster,
  swimming: WavesLadder,
  beach: Umbrella,
  library: BookOpen,
  indoor_play: Blocks,
  restaurant: Utensils,
  attraction: Star,
  toilets: Toilet,
};

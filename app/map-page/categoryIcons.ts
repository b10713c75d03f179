import type { Category } from '@kinroam/domain/places';
import {
  BookOpen,
  Castle,
  FerrisWheel,
  Fish,
  Landmark,
  PawPrint,
  Shapes,
  Toilet,
  ToyBrick,
  TreePalm,
  Trees,
  Utensils,
  WavesLadder,
} from 'lucide-static';

/** The icons of `CATEGORY_ICONS` in src/components/vocabularyIcons.ts, as SVG markup. */
export const CATEGORY_ICON_MARKUP: Record<Category, string> = {
  playground: Shapes,
  park: Trees,
  museum: Landmark,
  zoo: PawPrint,
  aquarium: Fish,
  theme_park: FerrisWheel,
  swimming: WavesLadder,
  beach: TreePalm,
  library: BookOpen,
  indoor_play: ToyBrick,
  restaurant: Utensils,
  attraction: Castle,
  toilets: Toilet,
};

import type { Amenity, Category, Interest } from '@kinroam/domain/places';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Castle from 'lucide-react-native/icons/castle';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplets from 'lucide-react-native/icons/droplets';
import Fence from 'lucide-react-native/icons/fence';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Fish from 'lucide-react-native/icons/fish';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Headphones from 'lucide-react-native/icons/headphones';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import RollerCoaster from 'lucide-react-native/icons/roller-coaster';
import Shapes from 'lucide-react-native/icons/shapes';
import Ticket from 'lucide-react-native/icons/ticket';
import Toilet from 'lucide-react-native/icons/toilet';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import TrainFront from 'lucide-react-native/icons/train-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import type { IconComponent } from './Icon';
import { StrollerIcon } from './StrollerIcon';

export const CATEGORY_ICONS: Record<Category, IconComponent> = {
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

export const AMENITY_ICONS: Record<Amenity, IconComponent> = {
  step_free: Accessibility,
  changing_table: Baby,
  stroller_friendly: StrollerIcon,
  quiet_space: VolumeOff,
  sensory_friendly: Headphones,
  allergy_aware: WheatOff,
  toilets: Toilet,
  cafe: Coffee,
  indoor: House,
  free_entry: Ticket,
  fenced: Fence,
};

export const INTEREST_ICONS: Record<Interest, IconComponent> = {
  animals: PawPrint,
  nature: Leaf,
  water: Droplets,
  science: FlaskConical,
  art: Palette,
  history: Castle,
  vehicles: TrainFront,
  sport: Volleyball,
  books: BookOpen,
  rides: RollerCoaster,
};

import { authScreens } from '../features/auth/screens';
import { familyScreens } from '../features/family/screens';
import { mapScreens } from '../features/map/screens';
import { photoScreens } from '../features/photos/screens';
import { profileScreens } from '../features/profile/screens';
import { reviewScreens } from '../features/reviews/screens';
import { savedPlaceScreens } from '../features/saved-places/screens';
import { searchScreens } from '../features/search/screens';
import { tripScreens } from '../features/trips/screens';
import type { ScreenDefinition } from './routes';
import { PlaceDetailScreen } from './screens/PlaceDetailScreen';

/** Every screen that opens above the tabs. */
export const STACK_SCREENS: ScreenDefinition[] = [
  { name: 'PlaceDetail', component: PlaceDetailScreen, path: 'places/:placeId' },
  ...authScreens,
  ...searchScreens,
  ...familyScreens,
  ...savedPlaceScreens,
  ...mapScreens,
  ...photoScreens,
  ...reviewScreens,
  ...tripScreens,
  ...profileScreens,
];

import { accountScreens } from '../features/account/screens';
import { authScreens } from '../features/auth/screens';
import { chatScreens } from '../features/chat/screens';
import { communityScreens } from '../features/community/screens';
import { familyScreens } from '../features/family/screens';
import { mapScreens } from '../features/map/screens';
import { moderationScreens } from '../features/moderation/screens';
import { notificationScreens } from '../features/notifications/screens';
import { photoScreens } from '../features/photos/screens';
import { plannerScreens } from '../features/planner/screens';
import { profileScreens } from '../features/profile/screens';
import { reviewScreens } from '../features/reviews/screens';
import { safetyScreens } from '../features/safety/screens';
import { savedPlaceScreens } from '../features/saved-places/screens';
import { searchScreens } from '../features/search/screens';
import { suggestionScreens } from '../features/suggestions/screens';
import { tripScreens } from '../features/trips/screens';
import type { ScreenDefinition } from './routes';
import { PlaceDetailScreen } from './screens/PlaceDetailScreen';
import { TripEditorScreen } from './screens/TripEditorScreen';

/** Every screen that opens above the tabs. */
export const STACK_SCREENS: ScreenDefinition[] = [
  { name: 'PlaceDetail', component: PlaceDetailScreen, path: 'places/:placeId' },
  { name: 'TripEditor', component: TripEditorScreen },
  ...authScreens,
  ...searchScreens,
  ...familyScreens,
  ...savedPlaceScreens,
  ...mapScreens,
  ...photoScreens,
  ...reviewScreens,
  ...tripScreens,
  ...safetyScreens,
  ...notificationScreens,
  ...chatScreens,
  ...communityScreens,
  ...moderationScreens,
  ...accountScreens,
  ...suggestionScreens,
  ...plannerScreens,
  ...profileScreens,
];

import type { TripLocation } from '@kinroam/domain/trips';
import type { ScreenDefinition } from '../../navigation/routes';
import { NeedItNowScreen } from './need-it-now/NeedItNowScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    /** The locations to search from, besides the device's position. */
    NeedItNow: { locations: [TripLocation, ...TripLocation[]] };
  }
}

export const suggestionScreens: ScreenDefinition[] = [{ name: 'NeedItNow', component: NeedItNowScreen }];

import type { ScreenDefinition } from '../../navigation/routes';
import { PlanScreen } from './plan/PlanScreen';
import { TripSettingsScreen } from './settings/TripSettingsScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    /** `dates` are the empty days to fill. */
    PlanDays: { tripId: string; dates: string[] };
    TripSettings: { tripId: string };
  }
}

export const plannerScreens: ScreenDefinition[] = [
  { name: 'PlanDays', component: PlanScreen },
  { name: 'TripSettings', component: TripSettingsScreen },
];

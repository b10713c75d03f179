import type { PlaceSnapshot } from '@kinroam/domain/places';
import type { ScreenDefinition } from '../../navigation/routes';
import { AddStopScreen } from './editor/AddStopScreen';
import { DayMapScreen } from './editor/DayMapScreen';
import { EditTripScreen } from './form/EditTripScreen';
import { NewTripScreen } from './form/NewTripScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    NewTrip: { firstPlace: PlaceSnapshot } | undefined;
    EditTrip: { tripId: string };
    /** Composed in navigation/screens. */
    TripEditor: { tripId: string };
    AddStop: { tripId: string; dayIndex: number };
    DayMap: { tripId: string; dayIndex: number };
  }
}

export const tripScreens: ScreenDefinition[] = [
  { name: 'NewTrip', component: NewTripScreen },
  { name: 'EditTrip', component: EditTripScreen },
  { name: 'AddStop', component: AddStopScreen },
  { name: 'DayMap', component: DayMapScreen },
];

import type { ScreenDefinition } from '../../navigation/routes';
import { SavedPlacesScreen } from './SavedPlacesScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    SavedPlaces: undefined;
  }
}

export const savedPlaceScreens: ScreenDefinition[] = [
  { name: 'SavedPlaces', component: SavedPlacesScreen, path: 'saved' },
];

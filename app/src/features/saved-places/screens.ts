import type { ScreenDefinition } from '../../navigation/routes';

export const savedPlaceScreens: ScreenDefinition[] = [];

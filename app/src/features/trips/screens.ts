import type { ScreenDefinition } from '../../navigation/routes';

export const tripScreens: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../../navigation/routes';

export const familyScreens: ScreenDefinition[] = [];

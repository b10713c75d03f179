import type { ScreenDefinition } from '../../navigation/routes';

export const searchScreens: ScreenDefinition[] = [];

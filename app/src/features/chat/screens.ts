import type { ScreenDefinition } from '../../navigation/routes';

export const chatScreens: ScreenDefinition[] = [];

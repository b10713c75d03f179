import type { ScreenDefinition } from '../../navigation/routes';

export const authScreens: ScreenDefinition[] = [];

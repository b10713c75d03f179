import type { ScreenDefinition } from '../../navigation/routes';

export const plannerScreens: ScreenDefinition[] = [];

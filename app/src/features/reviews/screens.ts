import type { ScreenDefinition } from '../../navigation/routes';

export const reviewScreens: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../../navigation/routes';

export const profileScreens: ScreenDefinition[] = [];

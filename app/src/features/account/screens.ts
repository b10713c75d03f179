import type { ScreenDefinition } from '../../navigation/routes';

export const accountScreens: ScreenDefinition[] = [];

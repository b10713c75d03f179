import type { ScreenDefinition } from '../../navigation/routes';

export const photoScreens: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../../navigation/routes';

export const suggestionScreens: ScreenDefinition[] = [];

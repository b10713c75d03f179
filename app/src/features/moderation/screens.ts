import type { ScreenDefinition } from '../../navigation/routes';

export const moderationScreens: ScreenDefinition[] = [];

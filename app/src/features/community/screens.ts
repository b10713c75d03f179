import type { ScreenDefinition } from '../../navigation/routes';

export const communityScreens: ScreenDefinition[] = [];

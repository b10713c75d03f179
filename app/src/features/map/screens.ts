import type { ScreenDefinition } from '../../navigation/routes';

export const mapScreens: ScreenDefinition[] = [];

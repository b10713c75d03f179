import type { ScreenDefinition } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface StackRoutes {
    Conversations: undefined;
  }
}

export const chatScreens: ScreenDefinition[] = [];

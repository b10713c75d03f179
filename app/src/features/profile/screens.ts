import type { ScreenDefinition } from '../../navigation/routes';
import { AboutScreen } from './AboutScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    About: undefined;
  }
}

export const profileScreens: ScreenDefinition[] = [{ name: 'About', component: AboutScreen }];

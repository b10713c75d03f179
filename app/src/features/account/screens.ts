import type { ScreenDefinition } from '../../navigation/routes';
import { DeleteAccountScreen } from './DeleteAccountScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    DeleteAccount: undefined;
  }
}

export const accountScreens: ScreenDefinition[] = [{ name: 'DeleteAccount', component: DeleteAccountScreen }];

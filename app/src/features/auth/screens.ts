import { SIGN_IN_LINK_PATH, type SignInLinkPurpose } from '@kinroam/domain/accounts';
import type { ScreenDefinition } from '../../navigation/routes';
import { AccountRecoveredScreen } from './AccountRecoveredScreen';
import { CheckMailScreen } from './CheckMailScreen';
import { NewPasswordScreen } from './NewPasswordScreen';
import { SignInLinkScreen } from './SignInLinkScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    Welcome: undefined;
    SignIn: { mode: 'signIn' | 'signUp' };
    CheckMail: { email: string; purpose: SignInLinkPurpose };
    SignInLink: { token?: string } | undefined;
    AccountRecovered: undefined;
    NewPassword: undefined;
  }
}

export const authScreens: ScreenDefinition[] = [
  { name: 'Welcome', component: WelcomeScreen, options: { animation: 'none', gestureEnabled: false } },
  { name: 'SignIn', component: SignInScreen },
  { name: 'CheckMail', component: CheckMailScreen },
  { name: 'SignInLink', component: SignInLinkScreen, path: SIGN_IN_LINK_PATH },
  { name: 'AccountRecovered', component: AccountRecoveredScreen },
  { name: 'NewPassword', component: NewPasswordScreen },
];

import { ensureUserContract } from '@kinroam/domain/accounts';
import { CommonActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useAppNavigation, type AppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { storeUser, useSessionStore } from './sessionStore';

type FollowUpScreen = 'FamilySetup' | 'AccountRecovered' | 'NewPassword';

const SIGN_IN_SCREENS = ['Welcome', 'SignIn', 'CheckMail', 'SignInLink', 'AccountRecovered'];

/** The screens beneath stay mounted, so that the user returns to what they were doing. */
function replaceSignInScreens(navigation: AppNavigation, nextScreen: FollowUpScreen | null): void {
  navigation.dispatch((state) => {
    const keptRoutes = state.routes.filter(
      ({ name }, index) => index !== state.index && !SIGN_IN_SCREENS.includes(name),
    );
    const isAlreadyOpen = keptRoutes.at(-1)?.name === nextScreen;
    const newRoutes = nextScreen === null || isAlreadyOpen ? [] : [{ key: randomUUID(), name: nextScreen }];
    const routes = [...keptRoutes, ...newRoutes];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

export interface SignInNavigation {
  /** Closes the current screen and the sign-in screens, then opens `nextScreen` or an unfinished Family setup. */
  leaveSignIn(nextScreen?: FollowUpScreen): void;
  /** Loads the user who has just signed in, then leaves. */
  completeSignIn(nextScreen?: FollowUpScreen): Promise<void>;
}

export function useSignInNavigation(): SignInNavigation {
  const navigation = useAppNavigation();
  const { callFunction } = useServices();

  function leaveSignIn(nextScreen?: FollowUpScreen): void {
    if (!navigation.isFocused()) return;
    const hasCompletedSetup = Boolean(useSessionStore.getState().user?.memberStatus);
    replaceSignInScreens(navigation, nextScreen ?? (hasCompletedSetup ? null : 'FamilySetup'));
  }

  async function completeSignIn(nextScreen?: FollowUpScreen): Promise<void> {
    // Without the user, Family setup opens, and offers Retry.
    await callFunction(ensureUserContract, {}).then(storeUser, console.warn);
    leaveSignIn(nextScreen);
  }

  return { leaveSignIn, completeSignIn };
}

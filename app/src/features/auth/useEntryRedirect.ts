import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { isFirstLaunch } from './sessionStore';
import { useAccess } from './useAccess';
import { useSession } from './useSession';

/** Opens Welcome on first launch and after sign-out, and resumes an unfinished Family setup at launch. */
export function useEntryRedirect(): void {
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const { reason } = useAccess('reader');

  const redirectAtLaunch = useEffectEvent(() => {
    // A deep link has already opened a screen above the tabs.
    if (!navigation.isFocused()) return;
    if (isFirstLaunch()) navigation.navigate('Welcome');
    else if (reason === 'setup_incomplete') navigation.navigate('FamilySetup');
  });
  useEffect(() => redirectAtLaunch(), []);

  const previousUserId = useRef(userId);
  useEffect(() => {
    // New route keys remount every screen, so that nothing of the previous user stays in component state.
    if (previousUserId.current !== null && previousUserId.current !== userId) {
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Welcome' }] });
    } else if (userId !== null && navigation.getState().routes.at(-1)?.name === 'Welcome') {
      // The app's record of the session was corrupt, and Firebase Auth has restored its own.
      navigation.popToTop();
    }
    previousUserId.current = userId;
  }, [navigation, userId]);
}

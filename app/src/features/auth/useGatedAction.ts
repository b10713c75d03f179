import type { MemberAccessLevel } from '@kinroam/domain/membership';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAccessPromptStore } from './accessPromptStore';
import { useAccess } from './useAccess';

/**
 * Returns a handler that runs `action` when the user has `level`, and otherwise opens a sheet that explains why not.
 * A guest is led through sign-in and Family setup, and `action` runs on their return.
 *
 * @param purposeText The sheet's title for a guest, such as "Sign in to save places".
 * @param subjectId Tells apart the actions of one screen that share `purposeText`, such as the rows of a list.
 */
export function useGatedAction(
  level: MemberAccessLevel,
  purposeText: string,
  action: () => void,
  subjectId: string = '',
): () => void {
  const { reason, needsOnboarding } = useAccess(level);
  const isFocused = useIsFocused();
  const actionKey = `${purposeText}:${subjectId}`;

  function attemptAction(): void {
    if (reason === null) action();
    else useAccessPromptStore.setState({ prompt: { reason, purposeText, actionKey } });
  }

  const resumeAction = useEffectEvent(() => {
    if (useAccessPromptStore.getState().interruptedActionKey !== actionKey) return;
    useAccessPromptStore.setState({ interruptedActionKey: null });
    if (!needsOnboarding) attemptAction();
  });
  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused]);

  return attemptAction;
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { recordGuestChoice } from './sessionStore';

/**
 * Makes a new user a guest when they return to the tabs without having chosen: by Android's Back button from
 * Welcome, or from a screen that a link opened. The map stays unmounted until there is a choice.
 */
export function useImplicitGuestChoice(): void {
  const isFocused = useIsFocused();
  const hasBeenCovered = useRef(false);
  useEffect(() => {
    if (!isFocused) hasBeenCovered.current = true;
    else if (hasBeenCovered.current) recordGuestChoice();
  }, [isFocused]);
}

import { useLayoutEffect } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';
import { z } from 'zod';
import { useStoredState, type StoredState, type StoredStateDefinition } from '../services/storedState';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const APPEARANCE_STATE: StoredStateDefinition<Appearance> = {
  name: 'appearance',
  schema: z.enum(APPEARANCES),
  defaultValue: 'system',
  scope: 'device',
};

export function useAppearance(): StoredState<Appearance> {
  return useStoredState(APPEARANCE_STATE);
}

/** Applies the stored appearance to the theme. */
export function useAppearanceSync(): { isLoaded: boolean } {
  const { value: appearance, isLoaded } = useAppearance();
  useLayoutEffect(() => {
    UnistylesRuntime.setAdaptiveThemes(appearance === 'system');
    if (appearance !== 'system') UnistylesRuntime.setTheme(appearance);
  }, [appearance]);
  return { isLoaded };
}

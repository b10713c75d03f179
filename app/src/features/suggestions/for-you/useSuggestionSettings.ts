import { suggestionModeSchema } from '@kinroam/domain/suggestions';
import { coordinatesSchema } from '@kinroam/domain/geo';
import { z } from 'zod';
import { showErrorNotice } from '../../../components/Notice';
import { useStoredState, type StoredStateDefinition } from '../../../services/storedState';

const settingsSchema = z.object({
  mode: suggestionModeSchema,
  /** Null follows the device's position. */
  destination: coordinatesSchema.extend({ name: z.string() }).nullable(),
});
export type SuggestionSettings = z.infer<typeof settingsSchema>;

const SETTINGS_STATE: StoredStateDefinition<SuggestionSettings> = {
  name: 'suggestionSettings',
  schema: settingsSchema,
  defaultValue: { mode: 'weekend', destination: null },
  scope: 'user',
};

interface SuggestionSettingsState extends SuggestionSettings {
  isLoaded: boolean;
  updateSettings(changes: Partial<SuggestionSettings>): void;
}

export function useSuggestionSettings(): SuggestionSettingsState {
  const { value, isLoaded, updateValue } = useStoredState(SETTINGS_STATE);
  return {
    ...value,
    isLoaded,
    updateSettings: (changes) =>
      void updateValue((settings) => ({ ...settings, ...changes })).catch(showErrorNotice),
  };
}

import type { AccessErrorReason } from '@kinroam/domain/membership';
import { create } from 'zustand';

export interface AccessPrompt {
  reason: AccessErrorReason;
  purposeText: string;
  actionKey: string;
}

interface AccessPromptState {
  prompt: AccessPrompt | null;
  /** The action to resume after onboarding. It is kept here because signing in can remount its component. */
  interruptedActionKey: string | null;
}

export const useAccessPromptStore = create<AccessPromptState>(() => ({
  prompt: null,
  interruptedActionKey: null,
}));

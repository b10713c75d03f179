import type { AccessErrorReason } from '@kinroam/domain/membership';
import { create } from 'zustand';

export interface AccessPrompt {
  reason: AccessErrorReason;
  purposeText: string;
  actionKey: string;
}

interface AccessPromptState {
  /** Outlives `isVisible`, so that the sheet keeps its text while it closes. */
  prompt: AccessPrompt | null;
  isVisible: boolean;
  /** The action to resume after onboarding. It is kept here because signing in can remount its component. */
  interruptedActionKey: string | null;
}

export const useAccessPromptStore = create<AccessPromptState>(() => ({
  prompt: null,
  isVisible: false,
  interruptedActionKey: null,
}));

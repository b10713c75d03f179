import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { SceneName } from '../../illustrations/Scene';
import { OnboardingButtons } from './OnboardingButtons';

interface GuestInvitationProps {
  title: string;
  message: string;
  scene?: SceneName;
}

/** The body of a members' tab for a guest, or for a user who has not finished Family setup. */
export function GuestInvitation(props: GuestInvitationProps): ReactElement {
  return (
    <EmptyState {...props}>
      <OnboardingButtons />
    </EmptyState>
  );
}

import type { AccessErrorReason } from '@kinroam/domain/membership';
import { getStandingContract, standingSchema } from '@kinroam/domain/moderation';
import { timestampSchema } from '@kinroam/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { create } from 'zustand';
import { showErrorNotice } from '../../components/Notice';
import { useServices } from '../../services/services';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';
import { useAccessPromptStore } from '../auth/accessPromptStore';
import { useSession } from '../auth/useSession';
import { StandingSheet } from './StandingSheet';

const STANDING_ERROR_REASONS: AccessErrorReason[] = [
  'warning_unacknowledged',
  'member_suspended',
  'membership_declined',
];

/** The `decidedAt` of the last notice that the member closed. */
const CLOSED_NOTICE: StoredStateDefinition<number> = {
  name: 'closedStandingNotice',
  schema: timestampSchema,
  defaultValue: 0,
  scope: 'user',
};

const useNoticeRequestStore = create<{ requestCount: number }>(() => ({ requestCount: 0 }));

/** Shows a warned, suspended or declined member the moderators' decision again. */
export function showStandingNotice(): void {
  useNoticeRequestStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}

/** A refused action opens the moderators' decision in place of the general explanation. */
function replaceAccessPrompts(): () => void {
  return useAccessPromptStore.subscribe(({ prompt }) => {
    if (prompt === null || !STANDING_ERROR_REASONS.includes(prompt.reason)) return;
    useAccessPromptStore.setState({ prompt: null });
    showStandingNotice();
  });
}

function RestrictedMemberNotice({ memberKey }: { memberKey: string }): ReactNode {
  const { callFunction } = useServices();
  const closedNotice = useStoredState(CLOSED_NOTICE);
  const [isRequested, setIsRequested] = useState(false);
  const { data, refetch } = useQuery({
    queryKey: ['standing', memberKey],
    queryFn: () => callFunction(getStandingContract, {}),
    gcTime: 0,
  });
  const standing = data?.standing ?? null;
  const hasStanding = standing !== null;

  useEffect(() => (hasStanding ? replaceAccessPrompts() : undefined), [hasStanding]);
  useEffect(
    () =>
      useNoticeRequestStore.subscribe(async () => {
        setIsRequested(true);
        const { error } = await refetch();
        if (error !== null && !hasStanding) showErrorNotice(error);
      }),
    [refetch, hasStanding],
  );

  if (data === undefined || standing === null || !closedNotice.isLoaded) return null;
  if (!isRequested && closedNotice.value === standing.decidedAt) return null;

  function closeNotice(decidedAt: number): void {
    setIsRequested(false);
    closedNotice.setValue(decidedAt).catch(showErrorNotice);
  }

  return (
    <StandingSheet
      standing={standing}
      contactEmail={data.contactEmail}
      onClose={() => closeNotice(standing.decidedAt)}
      onAcknowledged={refetch}
    />
  );
}

/** Tells a warned, suspended or declined member why, once by itself and then on request. */
export function StandingNotice(): ReactNode {
  const { user } = useSession();
  if (user === null || !standingSchema.shape.status.safeParse(user.memberStatus).success) return null;
  const memberKey = `${user.id}/${user.memberStatus}`;
  return <RestrictedMemberNotice key={memberKey} memberKey={memberKey} />;
}

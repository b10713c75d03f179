import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { playHaptic } from '../../../components/haptics';
import { Icon } from '../../../components/Icon';
import { MemberRow } from '../MemberRow';
import { CandidateSections } from './CandidateSections';

interface InviteePickerProps {
  invitedIds: string[];
  maxCount: number;
  excludedIds?: string[];
  onChange(invitedIds: string[]): void;
}

export function InviteePicker({
  invitedIds,
  maxCount,
  excludedIds,
  onChange,
}: InviteePickerProps): ReactElement {
  function renderMember(memberId: string): ReactElement {
    const isInvited = invitedIds.includes(memberId);
    return (
      <MemberRow
        key={memberId}
        memberId={memberId}
        role="checkbox"
        aria-checked={isInvited}
        isDisabled={!isInvited && invitedIds.length >= maxCount}
        trailing={
          <Icon icon={isInvited ? CircleCheck : Circle} size={26} tone={isInvited ? 'positive' : 'outline'} />
        }
        onPress={() => {
          playHaptic('selection');
          onChange(isInvited ? invitedIds.filter((id) => id !== memberId) : [...invitedIds, memberId]);
        }}
      />
    );
  }

  return <CandidateSections excludedIds={excludedIds} renderMember={renderMember} />;
}

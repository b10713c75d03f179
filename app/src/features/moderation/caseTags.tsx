import type { CaseAuthor, CaseSummary } from '@kinroam/domain/moderation';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

const MEMBER_STATUS_TONES = {
  pending: 'neutral',
  active: 'positive',
  warned: 'caution',
  suspended: 'danger',
  declined: 'danger',
} as const;

// Each of these goes inside a `TagList`.

export function ReasonTags({ reasons, holdReason }: CaseSummary): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {reasons.map((reason) => (
        <Tag
          key={reason}
          label={t(`safety.reasons.${reason}`)}
          tone={reason === 'child_privacy' ? 'danger' : 'caution'}
          icon={reason === 'child_privacy' ? ShieldAlert : Flag}
        />
      ))}
      {holdReason && (
        <Tag label={t(`moderation.holdReasons.${holdReason}`)} tone="caution" icon={Hourglass} />
      )}
    </>
  );
}

export function HidingTag({ isAutoHidden, hasHiddenPhotos }: CaseSummary): ReactElement | null {
  const { t } = useTranslation();
  if (!isAutoHidden && !hasHiddenPhotos) return null;
  return <Tag icon={EyeOff} label={t(isAutoHidden ? 'moderation.autoHidden' : 'moderation.photosHidden')} />;
}

export function MemberTags({ memberStatus, isEmailVerified }: CaseAuthor): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {memberStatus && (
        <Tag
          label={t(`moderation.memberStatuses.${memberStatus}`)}
          tone={MEMBER_STATUS_TONES[memberStatus]}
        />
      )}
      {memberStatus === 'pending' && (
        <Tag
          label={t(isEmailVerified ? 'moderation.emailVerified' : 'moderation.emailUnverified')}
          tone={isEmailVerified ? 'positive' : 'caution'}
          icon={isEmailVerified ? MailCheck : MailQuestionMark}
        />
      )}
    </>
  );
}

import type { CaseDetail } from '@kinroam/domain/moderation';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';

const STATE_APPEARANCES = {
  deleted: { tone: 'neutral', icon: Trash },
  autoHidden: { tone: 'caution', icon: EyeOff },
  photosHidden: { tone: 'caution', icon: EyeOff },
  held: { tone: 'caution', icon: Hourglass },
  hidden: { tone: 'neutral', icon: EyeOff },
  visible: { tone: 'neutral', icon: Eye },
  visibleMessage: { tone: 'neutral', icon: Eye },
  applicant: { tone: 'neutral', icon: Hourglass },
  unverified: { tone: 'caution', icon: MailQuestionMark },
} as const;

function getStateName(detail: CaseDetail): keyof typeof STATE_APPEARANCES | null {
  const { target, current, author, isAutoHidden, hasHiddenPhotos } = detail;
  if (current === null) return 'deleted';
  if (target.type === 'user') {
    if (author?.memberStatus !== 'pending') return null;
    return author.isEmailVerified ? 'applicant' : 'unverified';
  }
  if (current.status === 'pending_review') return 'held';
  if (current.status === 'hidden') return isAutoHidden ? 'autoHidden' : 'hidden';
  if (target.type === 'message') return 'visibleMessage';
  return hasHiddenPhotos ? 'photosHidden' : 'visible';
}

/** Says what other members can see now. */
export function CaseStateBanner({ detail }: { detail: CaseDetail }): ReactNode {
  const { t } = useTranslation();
  const stateName = getStateName(detail);
  if (stateName === null) return null;
  return <Banner {...STATE_APPEARANCES[stateName]} message={t(`moderation.case.states.${stateName}`)} />;
}

import type { User } from '@kinroam/domain/membership';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { showStandingNotice } from '../moderation/StandingNotice';

const STATUS_APPEARANCES = {
  pending: { tone: 'neutral', icon: Clock },
  warned: { tone: 'caution', icon: TriangleAlert },
  declined: { tone: 'caution', icon: TriangleAlert },
  suspended: { tone: 'danger', icon: TriangleAlert },
} as const;

export function MemberStatusBanner({ status }: { status: User['memberStatus'] }): ReactNode {
  const { t } = useTranslation();
  if (status === null || status === 'active') return null;
  const detailsAction = { label: t('moderation.standing.details'), onPress: showStandingNotice };
  return (
    <Banner
      {...STATUS_APPEARANCES[status]}
      title={t(`profile.statuses.${status}.title`)}
      message={t(`profile.statuses.${status}.message`)}
      action={status === 'pending' ? undefined : detailsAction}
    />
  );
}

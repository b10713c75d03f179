import type { ContentStatus } from '@kinroam/domain/safety';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

/** Tells the author that other members cannot see this content. */
export function ContentStatusBanner({ status }: { status: ContentStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'visible') return null;
  return (
    <Banner icon={status === 'hidden' ? EyeOff : Hourglass} message={t(`safety.contentStatus.${status}`)} />
  );
}

import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useIsEmailUnverified } from './useIsEmailUnverified';
import { showLinkNotice, useRequestLink } from './useRequestLink';
import { useSession } from './useSession';

/** Renders only for a pending member whose address is unverified. */
export function EmailVerificationBanner(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const isUnverified = useIsEmailUnverified();
  const linkRequest = useRequestLink();
  if (user === null || !isUnverified) return null;

  const { email } = user;
  function resendLink(): void {
    if (!linkRequest.isPending)
      showLinkNotice(linkRequest.mutateAsync({ email, purpose: 'verify_email' }), email);
  }

  return (
    <Banner
      icon={Mail}
      title={t('auth.verification.title')}
      message={t('auth.verification.message', { email })}
      action={{ label: t('auth.verification.resend'), onPress: resendLink }}
    />
  );
}

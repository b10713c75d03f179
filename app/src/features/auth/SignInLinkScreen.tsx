import { signInTokenSchema } from '@kinroam/domain/accounts';
import { getErrorReason, isTransientError } from '@kinroam/domain/callable';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useRouteParams } from '../../navigation/routes';
import { useStoredState } from '../../services/storedState';
import { LinkAddressForm } from './LinkAddressForm';
import { UnusableLinkState } from './UnusableLinkState';
import { useRedeemLink } from './useRedeemLink';
import { LAST_LINK_REQUEST_STATE } from './useRequestLink';
import { useSession } from './useSession';

function LinkRedemption({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { userId, user } = useSession();
  const lastRequest = useStoredState(LAST_LINK_REQUEST_STATE);
  const { mutate: redeemLink, isIdle, isPending, error, variables: email } = useRedeemLink(token);
  const [hasTypedAddress, setHasTypedAddress] = useState(false);
  const isGuest = userId === null;
  // A member redeems only their own links, so that switching accounts passes the sign-out warning.
  const knownEmail = isGuest ? lastRequest.value?.email : user?.email;

  useEffect(() => {
    if (isIdle && knownEmail !== undefined) redeemLink(knownEmail);
  }, [isIdle, knownEmail, redeemLink]);

  function submitAddress(address: string): void {
    setHasTypedAddress(true);
    redeemLink(address);
  }

  const isAddressRefused = getErrorReason(error) === 'sign_in_link_address_mismatch';
  if (error !== null && !isAddressRefused) {
    if (isTransientError(error)) return <ErrorState error={error} onRetry={() => redeemLink(email)} />;
    const purpose = lastRequest.value?.purpose ?? (isGuest ? 'sign_in' : 'verify_email');
    return <UnusableLinkState error={error} request={{ email, purpose }} />;
  }
  if (isAddressRefused && user !== null) {
    const message = t('auth.link.otherAccount', { email: user.email });
    return <EmptyState scene="rain" title={t('auth.link.failedTitle')} message={message} />;
  }

  const isAddressUnknown = isIdle && isGuest && lastRequest.isLoaded && knownEmail === undefined;
  if (isAddressUnknown || isAddressRefused || hasTypedAddress) {
    return (
      <LinkAddressForm
        error={hasTypedAddress ? error : null}
        isLoading={isPending}
        onSubmit={submitAddress}
      />
    );
  }
  return (
    <EmptyState scene="welcome" title={t('auth.link.redeeming')}>
      <Spinner />
    </EmptyState>
  );
}

export function SignInLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const token = signInTokenSchema.safeParse(useRouteParams<'SignInLink'>()?.token);
  return (
    <Screen>
      {token.success ? (
        <LinkRedemption key={token.data} token={token.data} />
      ) : (
        <EmptyState scene="rain" title={t('auth.link.failedTitle')} message={t('auth.link.incomplete')} />
      )}
    </Screen>
  );
}

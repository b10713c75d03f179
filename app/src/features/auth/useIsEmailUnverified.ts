import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/services';
import { getSignedInAccount } from './getSignedInAccount';
import { useSession } from './useSession';

export const EMAIL_VERIFICATION_QUERY_KEY = ['emailVerification'];

/** True only when Firebase Auth has said so. Approved members are not checked: approval needs verification. */
export function useIsEmailUnverified(): boolean {
  const { auth } = useServices();
  const { user } = useSession();
  const isPending = user?.memberStatus === 'pending';
  const { data: isVerified } = useQuery({
    queryKey: [...EMAIL_VERIFICATION_QUERY_KEY, user?.id],
    enabled: isPending,
    queryFn: async () => {
      const account = await getSignedInAccount(auth);
      await account.reload();
      return account.emailVerified;
    },
  });
  return isPending && isVerified === false;
}

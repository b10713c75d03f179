import { requestSignInLinkContract } from '@kinroam/domain/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import { useServices } from '../../services/services';
import { runFirebaseRequest } from './runFirebaseRequest';
import { showLinkNotice } from './useRequestLink';

interface Credentials {
  email: string;
  password: string;
}

export function usePasswordSignIn(mode: 'signIn' | 'signUp'): UseMutationResult<void, Error, Credentials> {
  const { auth, callFunction } = useServices();

  async function signUp({ email, password }: Credentials): Promise<void> {
    await createUserWithEmailAndPassword(auth, email, password);
    // Family setup does not wait for the verification e-mail.
    showLinkNotice(callFunction(requestSignInLinkContract, { email, purpose: 'verify_email' }), email);
  }

  async function signIn({ email, password }: Credentials): Promise<void> {
    await signInWithEmailAndPassword(auth, email, password);
  }

  const submitCredentials = mode === 'signUp' ? signUp : signIn;
  return useMutation({ mutationFn: (credentials) => runFirebaseRequest(submitCredentials(credentials)) });
}

import { requestSignInLinkContract } from '@kinroam/domain/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  signInWithEmailAndPassword,
  type Auth,
  type UserCredential,
} from 'firebase/auth';
import { useServices } from '../../services/services';
import { runFirebaseRequest } from './runFirebaseRequest';
import { showLinkNotice } from './useRequestLink';

interface Credentials {
  email: string;
  password: string;
}

/** After a lost reply the account exists already, so the same credentials sign in to it. */
async function createAccount(auth: Auth, { email, password }: Credentials): Promise<UserCredential> {
  try {
    return await createUserWithEmailAndPassword(auth, email, password);
  } catch (error) {
    if (!(error instanceof FirebaseError) || error.code !== 'auth/email-already-in-use') throw error;
    return signInWithEmailAndPassword(auth, email, password).catch(() => Promise.reject(error));
  }
}

export function usePasswordSignIn(mode: 'signIn' | 'signUp'): UseMutationResult<void, Error, Credentials> {
  const { auth, callFunction } = useServices();

  async function signUp({ email, password }: Credentials): Promise<void> {
    const { user: account } = await createAccount(auth, { email, password });
    if (account.emailVerified) return;
    // Family setup does not wait for the verification e-mail.
    showLinkNotice(callFunction(requestSignInLinkContract, { email, purpose: 'verify_email' }), email);
  }

  async function signIn({ email, password }: Credentials): Promise<void> {
    await signInWithEmailAndPassword(auth, email, password);
  }

  const submitCredentials = mode === 'signUp' ? signUp : signIn;
  return useMutation({ mutationFn: (credentials) => runFirebaseRequest(submitCredentials(credentials)) });
}

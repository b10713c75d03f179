import { revokeOlderSessionsContract } from '@kinroam/domain/accounts';
import { EmailAuthProvider, reauthenticateWithCredential, updatePassword } from 'firebase/auth';
import type { Services } from '../../services/services';
import { getSignedInAccount } from './getSignedInAccount';
import { runFirebaseRequest } from './runFirebaseRequest';

/** Signs in again first, so that this session is the newest. */
async function revokeOtherSessions({ auth, callFunction }: Services, password: string): Promise<void> {
  const account = await getSignedInAccount(auth);
  const credential = EmailAuthProvider.credential(account.email ?? '', password);
  await runFirebaseRequest(reauthenticateWithCredential(account, credential));
  await callFunction(revokeOlderSessionsContract, {});
}

export async function changePassword(services: Services, password: string): Promise<void> {
  await runFirebaseRequest(updatePassword(await getSignedInAccount(services.auth), password));
  // The password has changed even if this fails. The other sessions then end when their ID tokens expire.
  await revokeOtherSessions(services, password).catch(console.warn);
}

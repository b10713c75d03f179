import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctionsBaseUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulatorSettings';
import { EMULATOR_ENVIRONMENT } from './emulatorEnvironment';

/** The server dependencies of the dev entry, the seed, the end-to-end tests and the benchmarks. */
export function createEmulatorDependencies(projectId: string = PROJECT_ID): Dependencies {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    pushSender: null,
    getSettings: () => ({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      mailFrom: 'Kinroam <hello@kinroam.test>',
      contactEmail: 'help@kinroam.test',
      operatorName: 'Kinroam Test Ltd',
      functionsBaseUrl: getFunctionsBaseUrl(process.env.KINROAM_LAN_HOST ?? LOOPBACK_HOST),
    }),
  };
}

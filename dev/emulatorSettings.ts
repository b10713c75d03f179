import { emulators } from '../firebase.dev.json';

/** The `demo-` prefix keeps the Firebase tools away from any real project. */
export const PROJECT_ID = 'demo-kinroam';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  smtp: 2525,
  mailbox: 2526,
  expo: 8081,
  testApp: 8090,
  testBackend: 8091,
};

export function getFunctionsBaseUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}

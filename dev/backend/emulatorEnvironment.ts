import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulatorSettings';

/** Points the Admin SDK at the emulators and disables its probe of the cloud metadata server. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

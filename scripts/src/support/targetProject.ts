import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { Option } from 'commander';
import { CommandError } from './operatorCommand';

export type TargetProject = Pick<Dependencies, 'firestore' | 'auth' | 'clock'>;

export function createProjectOption(): Option {
  return new Option('--project <id>', 'the Firebase project to write to').env('GCLOUD_PROJECT');
}

/** The Admin SDK retries an unreachable emulator for minutes without a message. */
async function assertEmulatorIsRunning(emulatorHost: string): Promise<void> {
  try {
    await fetch(`http://${emulatorHost}`, { method: 'HEAD' });
  } catch {
    throw new CommandError(`No Firestore emulator responds at FIRESTORE_EMULATOR_HOST=${emulatorHost}.`);
  }
}

/** Names the target on stderr and connects to it. There is no default project. */
export async function connectToProject(projectId: string | undefined): Promise<TargetProject> {
  if (!projectId) throw new CommandError('No target project. Pass --project <id> or set GCLOUD_PROJECT.');

  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (emulatorHost) {
    await assertEmulatorIsRunning(emulatorHost);
    process.env.METADATA_SERVER_DETECTION = 'none';
  } else if (projectId.startsWith('demo-')) {
    throw new CommandError(`Project "${projectId}" exists only in an emulator. Set FIRESTORE_EMULATOR_HOST.`);
  }
  console.error(`Target project: ${projectId} (${emulatorHost ? `emulator at ${emulatorHost}` : 'live'})`);

  // Imported here so that a dry run and --help do not load the Admin SDK.
  const { initializeApp } = await import('firebase-admin/app');
  const { getAuth } = await import('firebase-admin/auth');
  const { getFirestore } = await import('firebase-admin/firestore');
  const app = initializeApp({ projectId });
  return { firestore: getFirestore(app), auth: getAuth(app), clock: Date };
}

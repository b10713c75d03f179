import { getBundleOptions } from '@kinroam/functions/bundleOptions';
import { context } from 'esbuild';
import path from 'node:path';
import { registerCleanup, type StopService } from './commandLifecycle';
import { startEmulators, type EmulatorOptions } from './emulators';
import { startMailboxServer, startSmtpServer } from './mailServer';
import { DEV_DIRECTORY } from './paths';

async function watchFunctionsBundle(): Promise<void> {
  const directory = path.join(DEV_DIRECTORY, 'functions');
  const bundler = await context(
    getBundleOptions(path.join(directory, 'index.ts'), path.join(directory, 'lib')),
  );
  registerCleanup(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
}

export interface RestartableService {
  start(): Promise<void>;
  stop: StopService;
}

async function startRestartableService(
  startService: () => Promise<StopService>,
): Promise<RestartableService> {
  let stopService: StopService | null = await startService();
  return {
    async start() {
      stopService ??= await startService();
    },
    async stop() {
      await stopService?.();
      stopService = null;
    },
  };
}

/** Starts the test SMTP server and the Auth, Firestore and Functions emulators. Call it inside `runCommand`. */
export async function startBackend(
  options: Omit<EmulatorOptions, 'emulators'>,
): Promise<Record<'smtp' | 'emulators', RestartableService>> {
  await startMailboxServer();
  const smtp = await startRestartableService(startSmtpServer);
  await watchFunctionsBundle();
  const emulators = await startRestartableService(() =>
    startEmulators({ ...options, emulators: ['auth', 'firestore', 'functions'] }),
  );
  return { smtp, emulators };
}

import { getBundleOptions } from '@kinroam/functions/bundleOptions';
import { context } from 'esbuild';
import path from 'node:path';
import { registerCleanup } from './commandLifecycle';
import { startEmulators, type EmulatorOptions } from './emulators';
import { startMailServer } from './mailServer';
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

/** Starts the test SMTP server and the Auth, Firestore and Functions emulators. Call it inside `runCommand`. */
export async function startBackend(options: Omit<EmulatorOptions, 'emulators'> = {}): Promise<void> {
  await startMailServer();
  await watchFunctionsBundle();
  await startEmulators({ ...options, emulators: ['auth', 'firestore', 'functions'] });
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import devConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulatorSettings';
import { exitCommand, registerCleanup, type StopService } from './commandLifecycle';
import { ROOT_DIRECTORY } from './paths';
import { requireFreePorts, requireProgram } from './prerequisites';

export interface EmulatorOptions {
  emulators: ('auth' | 'firestore' | 'functions')[];
  /** Imported at start and exported at exit. */
  dataDirectory?: string;
  /** This machine's address on the local network. Without it the emulators bind to loopback. */
  lanHost?: string;
}

const READY_PATTERN = /All emulators ready/;
/** Errors, and what the functions themselves log. The rest is in firebase-debug.log. */
const PRINTED_LINE_PATTERN = /Error|^>(?!.*(verification passed|Debugger|For help))/;

function writeLanConfig(): string {
  const config = structuredClone(devConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const) config.emulators[name].host = '0.0.0.0';
  writeFileSync(path.join(ROOT_DIRECTORY, 'firebase.lan.json'), JSON.stringify(config));
  return 'firebase.lan.json';
}

function getArguments({ emulators, dataDirectory, lanHost }: EmulatorOptions): string[] {
  const configPath = lanHost ? writeLanConfig() : 'firebase.dev.json';
  const args = [
    'emulators:start',
    '--config',
    configPath,
    '--project',
    PROJECT_ID,
    '--only',
    emulators.join(),
  ];
  // This runs all functions in one process; the default is one process per function.
  if (emulators.includes('functions')) args.push('--inspect-functions');
  if (dataDirectory) args.push('--export-on-exit', dataDirectory);
  if (dataDirectory && existsSync(dataDirectory)) args.push('--import', dataDirectory);
  return args;
}

/** Makes the Auth emulator answer a wrong password and an unknown address alike, as production does. */
async function enableEmailPrivacy(): Promise<void> {
  await fetch(`http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/config`, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
}

export async function startEmulators(options: EmulatorOptions): Promise<StopService> {
  requireProgram('java', 'Java');
  const firebasePath = requireProgram('firebase', 'The Firebase CLI');
  await requireFreePorts(options.emulators);

  // Detached, so that Ctrl-C reaches the CLI once, from the cleanup: a second signal aborts its export.
  const child = spawn(firebasePath, getArguments(options), {
    cwd: ROOT_DIRECTORY,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      METADATA_SERVER_DETECTION: 'none',
      KINROAM_LAN_HOST: options.lanHost,
    },
  });
  const exit = once(child, 'exit');
  let isStopRequested = false;
  async function stopEmulators(): Promise<void> {
    if (!isStopRequested) child.kill('SIGINT');
    isStopRequested = true;
    await exit;
  }
  registerCleanup(stopEmulators);
  void exit.then(() => {
    if (!isStopRequested)
      void exitCommand(new Error('The Firebase emulators stopped. See firebase-debug.log.'));
  });

  await new Promise<void>((resolve) => {
    createInterface(child.stdout).on('line', (coloredLine) => {
      const line = stripVTControlCharacters(coloredLine);
      if (PRINTED_LINE_PATTERN.test(line)) console.log(line);
      if (READY_PATTERN.test(line)) resolve();
    });
  });
  await enableEmailPrivacy();
  return stopEmulators;
}

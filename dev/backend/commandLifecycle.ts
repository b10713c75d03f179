import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from './paths';

type Cleanup = () => unknown;

export type StopService = () => Promise<void>;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Cleanups run in reverse order of registration when the command ends, fails or is interrupted. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

/** Runs the cleanups and exits. With `error`, prints its message and exits with code 1. */
export async function exitCommand(error?: unknown): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  if (error !== undefined) console.error(error instanceof Error ? error.message : error);
  for (const cleanup of cleanups) await cleanup();
  process.exit(error === undefined ? 0 : 1);
}

export function runCommand(command: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exitCommand());
  command().then(() => exitCommand(), exitCommand);
}

/** Never settles; the servers of the command keep the process alive until a signal arrives. */
export function waitForInterrupt(): Promise<never> {
  return new Promise(() => undefined);
}

/** Runs a program to completion with this process's terminal, and throws if it fails. */
export async function runProgram(program: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawn(program, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options });
  registerCleanup(() => child.kill());
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0 && signal !== 'SIGINT') {
    throw new Error(`"${program} ${args.join(' ')}" exited with ${exitCode ?? signal}.`);
  }
}

import { availableParallelism } from 'node:os';
import { runProgram } from '../backend/commandLifecycle';

/** Arguments of a one-off export. Metro leaves one core idle by default, which doubles the time on two cores. */
export const EXPORT_ARGUMENTS = ['export', '--max-workers', String(availableParallelism())];

/** Runs the Expo CLI in `projectDirectory`, without contacting any Expo service. */
export function runExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  return runProgram(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

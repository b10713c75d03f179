import { runProgram } from '../backend/commandLifecycle';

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

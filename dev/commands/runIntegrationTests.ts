import { runCommand, runProgram } from '../backend/commandLifecycle';
import { startEmulators } from '../backend/emulators';

runCommand(async () => {
  await startEmulators({ emulators: ['auth', 'firestore'] });
  const jestArguments = ['--config', 'jest.integration.config.js', ...process.argv.slice(2)];
  await runProgram(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments]);
});

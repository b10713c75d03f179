import { createServer } from 'node:http';
import { runCommand, waitForInterrupt } from '../backend/commandLifecycle';
import { createEmulatorDependencies } from '../backend/emulatorDependencies';
import { startBackend } from '../backend/startBackend';
import { LOOPBACK_HOST, PORTS } from '../emulatorSettings';
import { seedDatabase } from '../seed/seedDatabase';

// The backend of the Playwright tests: seeded with the sample places, and discarded at exit.
runCommand(async () => {
  await startBackend();
  await seedDatabase(createEmulatorDependencies(), null);
  createServer((_request, response) => response.end('ready')).listen(PORTS.testBackend, LOOPBACK_HOST);
  console.log('The test backend is ready.');
  await waitForInterrupt();
});

import express from 'express';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { registerCleanup, runCommand, waitForInterrupt } from '../backend/commandLifecycle';
import { createEmulatorDependencies } from '../backend/emulatorDependencies';
import { startBackend, type RestartableService } from '../backend/startBackend';
import { LOOPBACK_HOST, PORTS } from '../emulatorSettings';
import { seedDatabase } from '../seed/seedDatabase';

/** `GET /` tells Playwright that the backend is ready. `POST /<service>/stop` and `/start` reply when done. */
function startControlServer(services: Record<string, RestartableService>): void {
  const app = express().get('/', (_request, response) => response.end('ready'));
  for (const [name, service] of Object.entries(services)) {
    app.post(`/${name}/stop`, (_request, response) => service.stop().then(() => response.end()));
    app.post(`/${name}/start`, (_request, response) => service.start().then(() => response.end()));
  }
  app.listen(PORTS.testBackend, LOOPBACK_HOST);
}

// The backend of the Playwright tests: seeded with the sample places, and discarded at exit.
runCommand(async () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kinroam-'));
  registerCleanup(() => rmSync(temporaryDirectory, { recursive: true }));
  const services = await startBackend({ dataDirectory: path.join(temporaryDirectory, 'data') });
  await seedDatabase(createEmulatorDependencies(), null);
  startControlServer(services);
  console.log('The test backend is ready.');
  await waitForInterrupt();
});

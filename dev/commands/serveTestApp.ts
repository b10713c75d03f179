import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { runCommand, waitForInterrupt } from '../backend/commandLifecycle';
import { DEV_DIRECTORY } from '../backend/paths';
import { LOOPBACK_HOST, PORTS } from '../emulatorSettings';
import { buildDevelopmentMapPage } from './buildDevelopmentMapPage';
import { EXPORT_ARGUMENTS, runExpo } from './runExpo';

// Exports the dev entry for the browser and serves it to the Playwright tests.
runCommand(async () => {
  await buildDevelopmentMapPage();
  await runExpo(DEV_DIRECTORY, [...EXPORT_ARGUMENTS, '--platform', 'web', '--no-minify']);
  const serveFile = sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true, dev: true });
  createServer(serveFile).listen(PORTS.testApp, LOOPBACK_HOST);
  await waitForInterrupt();
});

import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { runCommand } from '../backend/commandLifecycle';
import { createEmulatorDependencies } from '../backend/emulatorDependencies';
import { DEV_DIRECTORY, EMULATOR_DATA_DIRECTORY, findPlaceDataDirectory } from '../backend/paths';
import { requireFreePorts } from '../backend/prerequisites';
import { startBackend } from '../backend/startBackend';
import { getFunctionsBaseUrl, LOOPBACK_HOST, PORTS } from '../emulatorSettings';
import { formatTestLogins } from '../seed/seedMembers';
import { seedDatabase } from '../seed/seedDatabase';
import { buildDevelopmentMapPage } from './buildDevelopmentMapPage';
import { runExpo } from './runExpo';

function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (lanAddress === undefined) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}

runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanHost = values.lan ? getLanHost() : undefined;
  await requireFreePorts(['expo']);

  console.log('Starting the Firebase emulators…');
  await Promise.all([
    startBackend({ dataDirectory: EMULATOR_DATA_DIRECTORY, lanHost }),
    buildDevelopmentMapPage(),
  ]);
  await seedDatabase(createEmulatorDependencies(), findPlaceDataDirectory());

  console.log(`
App        http://localhost:${PORTS.expo}
Functions  ${getFunctionsBaseUrl(lanHost ?? LOOPBACK_HOST)}
Mailbox    http://${LOOPBACK_HOST}:${PORTS.mailbox}

${formatTestLogins()}
`);
  await runExpo(DEV_DIRECTORY, ['start', '--port', String(PORTS.expo), lanHost ? '--lan' : '--localhost']);
});

import { rm } from 'node:fs/promises';
import { runCommand } from '../backend/commandLifecycle';
import { EMULATOR_DATA_DIRECTORY } from '../backend/paths';
import { requireFreePorts } from '../backend/prerequisites';

runCommand(async () => {
  // A running emulator would export its data again at exit.
  await requireFreePorts(['firestore']);
  await rm(EMULATOR_DATA_DIRECTORY, { recursive: true, force: true });
  console.log('Deleted the emulator data. The next "npm run dev" seeds it again.');
});

import { createFunctions } from '@kinroam/functions/createFunctions';
import { createEmulatorDependencies } from '../backend/emulatorDependencies';

module.exports = createFunctions(createEmulatorDependencies());

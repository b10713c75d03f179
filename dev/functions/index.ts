import { createFunctions } from '@kinroam/functions/createFunctions';
import { createEmulatorDependencies } from '../backend/emulatorDependencies';
import { loggingPushSender } from './loggingPushSender';

module.exports = createFunctions({ ...createEmulatorDependencies(), pushSender: loggingPushSender });

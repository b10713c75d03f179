import { createFunctions } from '@kinroam/functions/createFunctions';
import { createEmulatorDependencies } from '../backend/emulatorDependencies';
import { closeConnectionsAfterResponse } from './closeConnections';
import { loggingPushSender } from './loggingPushSender';

closeConnectionsAfterResponse();

module.exports = createFunctions({ ...createEmulatorDependencies(), pushSender: loggingPushSender });

import { EMULATOR_ENVIRONMENT } from '../backend/emulatorEnvironment';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

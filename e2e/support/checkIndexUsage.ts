import { expect } from '@playwright/test';
import { PROJECT_ID } from '../../dev/emulatorSettings';
import { EMULATOR_ENVIRONMENT } from '../../dev/backend/emulatorEnvironment';
import { listUndeclaredIndexes } from '../../functions/test/indexUsage';

/** Runs after all tests, and covers the queries that the app sends to Firestore itself. */
export default async function checkIndexUsage() {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  expect(await listUndeclaredIndexes(PROJECT_ID)).toEqual([]);
}

import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const EMULATOR_DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');

/** The directory of real places, basemap and photos, or null when the default one does not exist. */
export function findPlaceDataDirectory(): string | null {
  const configuredDirectory = process.env.PLACE_DATA_DIRECTORY;
  const directory = path.resolve(ROOT_DIRECTORY, configuredDirectory ?? '../shared/data');
  if (existsSync(directory)) return directory;
  if (configuredDirectory === undefined) return null;
  throw new Error(`PLACE_DATA_DIRECTORY is "${directory}", which does not exist.`);
}

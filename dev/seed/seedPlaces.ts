import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { createImportContext } from '@kinroam/scripts/place-import/importContext';
import { readListings } from '@kinroam/scripts/place-import/readListings';
import { writeListings } from '@kinroam/scripts/place-import/writeListings';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const SAMPLE_PLACES_PATH = path.join(__dirname, 'samplePlaces.csv');

export function listPlaceFiles(placeDataDirectory: string): string[] {
  const directory = path.join(placeDataDirectory, 'places');
  return readdirSync(directory)
    .filter((fileName) => /\.(osm\.pbf|csv)$/.test(fileName))
    .map((fileName) => path.join(directory, fileName));
}

export async function seedPlaces(
  dependencies: Dependencies,
  placeDataDirectory: string | null,
): Promise<void> {
  const filePaths = placeDataDirectory === null ? [SAMPLE_PLACES_PATH] : listPlaceFiles(placeDataDirectory);
  const context = createImportContext(console.log);
  await writeListings(dependencies, await readListings(filePaths, context), context);
  console.log(context.summary.format());
}

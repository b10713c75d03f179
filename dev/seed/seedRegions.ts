import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { writeRegions } from '@kinroam/scripts/regions/writeRegions';

/** With the sample places only larger cities are loaded, which keeps the start of a test backend short. */
const SAMPLE_MINIMUM_POPULATION = 50_000;

export async function seedRegions(
  { firestore }: Dependencies,
  placeDataDirectory: string | null,
): Promise<void> {
  await writeRegions(firestore, placeDataDirectory === null ? SAMPLE_MINIMUM_POPULATION : 0, console.log);
}

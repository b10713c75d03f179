import { findCountryCode } from '@kinroam/functions/places/countryCode';
import { getTimeZone } from '@kinroam/functions/places/timeZone';
import { v5 as createUuidV5 } from 'uuid';
import { loadCityLocator } from '../regions/cityLocator';
import { createProgressReporter } from '../support/progress';
import { CommandError } from '../support/operatorCommand';
import { readCsvFile } from './csv/readCsvFile';
import { addDefaultAmenities } from './defaultAmenities';
import { generateNames } from './generatedNames';
import type { ImportContext } from './importContext';
import { mergeCandidates } from './mergeCandidates';
import { readOsmFile } from './osm/readOsmFile';
import type { ImportedListing, Neighborhood, PlaceCandidate, SourceData } from './placeCandidate';
import { screenCandidates } from './screening/screenCandidates';

/** Every stored place id derives from this value, so it must never change. */
const PLACE_ID_NAMESPACE = '6f0c1d3e-5b7a-4c29-9e48-2a1d7b6c8f35';

export function getPlaceId(sourceId: string): string {
  return createUuidV5(sourceId, PLACE_ID_NAMESPACE);
}

async function readSourceFile(filePath: string, context: ImportContext): Promise<SourceData> {
  context.log(`Reading ${filePath}`);
  try {
    return await (/\.pbf$/i.test(filePath) ? readOsmFile : readCsvFile)(filePath, context);
  } catch (cause) {
    if (!(cause instanceof Error)) throw cause;
    throw new CommandError(`Cannot read ${filePath}: ${cause.message}. Nothing was written.`, { cause });
  }
}

async function readSourceFiles(filePaths: string[], context: ImportContext): Promise<SourceData> {
  const files = [];
  for (const filePath of filePaths) files.push(await readSourceFile(filePath, context));
  return {
    candidates: files.flatMap(({ candidates }) => candidates),
    neighborhoods: files.flatMap(({ neighborhoods }) => neighborhoods),
    restrictedAreas: files.flatMap(({ restrictedAreas }) => restrictedAreas),
    privatePlaces: files.flatMap(({ privatePlaces }) => privatePlaces),
  };
}

function* generateListings(
  candidates: PlaceCandidate[],
  neighborhoods: Neighborhood[],
  { log, summary }: ImportContext,
): Generator<ImportedListing> {
  const cityLocator = loadCityLocator();
  const generatedNames = generateNames(
    candidates,
    neighborhoods,
    (candidate) => cityLocator.findNearestCity(candidate, findCountryCode(candidate)).name,
  );
  const reportProgress = createProgressReporter(log, 'Places', candidates.length);

  for (const candidate of candidates) {
    const knownCountryCode = candidate.countryCode || findCountryCode(candidate);
    const city = cityLocator.findNearestCity(candidate, knownCountryCode);
    const countryCode = knownCountryCode ?? city.countryCode;
    summary.recordPlace(countryCode);
    reportProgress(summary.placeCount);
    // With a spread of `candidate`, V8 creates hidden classes for each listing: 2 GB for a million places.
    yield {
      id: getPlaceId(candidate.sourceId),
      sourceId: candidate.sourceId,
      sourceIds: candidate.sourceIds,
      wikidataId: candidate.wikidataId,
      source: 'directory',
      name: generatedNames.get(candidate) ?? candidate.name,
      isNameGenerated: candidate.name === '',
      alternateNames: candidate.alternateNames,
      category: candidate.category,
      lat: candidate.lat,
      lng: candidate.lng,
      address: candidate.address,
      description: candidate.description,
      sourceAmenities: addDefaultAmenities(candidate),
      photoUrls: candidate.photoUrls,
      ageBands: candidate.ageBands,
      interests: candidate.interests,
      openingHours: candidate.openingHours,
      locality: city.name,
      countryCode,
      timeZone: getTimeZone(candidate),
    };
  }
}

/**
 * Reads, screens and merges all of `filePaths`, and throws if one is unreadable. The listings are then
 * produced one at a time, and `context.summary` is complete after the last.
 */
export async function readListings(
  filePaths: string[],
  context: ImportContext,
): Promise<Iterable<ImportedListing>> {
  const data = await readSourceFiles(filePaths, context);
  const candidates = mergeCandidates(screenCandidates(data, context.summary), context);
  return generateListings(candidates, data.neighborhoods, context);
}

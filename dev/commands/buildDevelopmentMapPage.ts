import {
  findMapboxAccessToken,
  writeMapPage,
  writeProductionMapPage,
} from '@kinroam/app/map-page/writeMapPage';
import path from 'node:path';
import { DEV_DIRECTORY, findPlaceDataDirectory } from '../backend/paths';
import { loadBasemapData } from '../map-page/loadBasemapData';

/** Writes the production page when a Mapbox token is set, and otherwise a page that needs no network. */
export async function buildDevelopmentMapPage(): Promise<void> {
  const outputFile = path.join(DEV_DIRECTORY, 'generated/map.html');
  const accessToken = findMapboxAccessToken();
  if (accessToken !== null) return writeProductionMapPage(accessToken, outputFile);

  await writeMapPage({
    entryFile: path.join(DEV_DIRECTORY, 'map-page/main.ts'),
    libraryName: 'mapbox-gl-v1',
    constants: { BASEMAP_JSON: JSON.stringify(await loadBasemapData(findPlaceDataDirectory())) },
    outputFile,
  });
}

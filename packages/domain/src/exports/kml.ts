import { foldersToKML } from '@placemarkio/tokml';
import type { Coordinates } from '../geo';
import { toExportText, toFileName, type ExportedFile } from './exportedFile';

export interface Placemark extends Coordinates {
  name: string;
  /** Values by label. They become `ExtendedData`, because viewers render a `description` as HTML. */
  fields?: Record<string, string>;
}

function toFeature({ name, lat, lng, fields }: Placemark): object {
  const properties = Object.entries({ ...fields, name }).map(([key, text]) => [key, toExportText(text)]);
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: Object.fromEntries(properties),
  };
}

/** Has one folder, because Google My Maps imports a folder as a layer and allows only ten. */
export function createKmlFile(title: string, placemarks: Placemark[]): ExportedFile {
  const layer = { type: 'folder', meta: { name: toExportText(title) }, children: placemarks.map(toFeature) };
  // The library leaves `]]>` in text, where XML forbids it.
  const kml = foldersToKML({ type: 'root', children: [layer] }).replaceAll(']]>', ']]&#x3E;');
  return {
    fileName: toFileName(title, 'kml'),
    mimeType: 'application/vnd.google-earth.kml+xml',
    content: `<?xml version="1.0" encoding="UTF-8"?>\n${kml}\n`,
  };
}

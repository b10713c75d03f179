import type { Coordinates } from '@kinroam/domain/geo';
import { iso1A2Code } from '@rapideditor/country-coder';

/** The ISO 3166-1 code of the territory (`GI`, not `GB`, for Gibraltar), or null at sea. */
export function findCountryCode({ lat, lng }: Coordinates): string | null {
  return iso1A2Code([lng, lat], { level: 'territory' });
}

import type { Coordinates } from '@kinroam/domain/geo';
import lookUpTimeZone from '@photostructure/tz-lookup';

/** The IANA time zone at the coordinates. */
export function getTimeZone({ lat, lng }: Coordinates): string {
  return lookUpTimeZone(lat, lng);
}
